import { parseCourse } from '../course/format/parseCourse';
import type { OnProgress } from '../course/pacing';
import type { Asset, Course } from '../course/types';
import { UserError } from '../course/UserError';
import { requireFreeSpace } from '../storage/diskSpace';
import { keepingMedia, removeUnusedMedia } from '../storage/media/cleanUp';
import { totalBytes, withScratchFolder } from '../storage/media/folders';
import { adoptMedia, hasMedia, mediaName } from '../storage/media/mediaFiles';
import { requireNotCancelled } from './CloudError';
import type { Session } from './connection';
import { moveEach, stepOf, type Task } from './Task';

interface Routes {
  course: string;
  assets: string;
}

async function downloadMedia(
  { api, device: { files } }: Session,
  route: string,
  assets: readonly Asset[],
  task: Task,
): Promise<void> {
  const absent = new Map<string, Asset>();
  for (const asset of assets) {
    if (!(await hasMedia(files, asset))) {
      absent.set(mediaName(asset), asset);
    }
  }
  const wanted = [...absent.values()];
  await requireFreeSpace(files, totalBytes(wanted));
  await withScratchFolder(files, folder =>
    moveEach(wanted, task, async (asset, onBytes) => {
      const path = `${folder}/${asset.id}`;
      const { signal } = task;
      await api.download(`${route}/${asset.id}`, { path, signal, onBytes });
      if (!(await adoptMedia(files, path, asset))) {
        throw new UserError('sharing.failure.damagedOnTheWay', {
          name: asset.fileName,
        });
      }
    }),
  );
}

/** Calls `store` only once the course is valid and all of its media is on the phone. */
export async function downloadCourse<Answer extends { course: Course }>(
  session: Session,
  routes: Routes,
  task: Task,
  store: (answer: Answer, onProgress?: OnProgress) => Promise<void>,
): Promise<void> {
  const { signal } = task;
  task.onProgress?.(0);
  const answer = await session.api.call<Answer>('GET', routes.course, {
    signal,
  });
  answer.course = await parseCourse(
    answer.course,
    stepOf(task, 0.05, 0.25).onProgress,
  );
  await keepingMedia(session.device, async () => {
    const { assets } = answer.course;
    await downloadMedia(
      session,
      routes.assets,
      assets,
      stepOf(task, 0.25, 0.85),
    );
    requireNotCancelled(signal);
    await store(answer, stepOf(task, 0.85, 1).onProgress);
  });
  await removeUnusedMedia(session.device);
}
