import { withoutUnusedAssets } from '../../course/assetUse';
import { progressBetween, type OnProgress } from '../../course/pacing';
import type { Asset, Course } from '../../course/types';
import type { Device } from '../../device/Device';
import type { Files } from '../../device/files';
import { readCourse } from '../courses/readCourse';
import { requireFreeSpace } from '../diskSpace';
import { keepingMedia } from '../media/cleanUp';
import { totalBytes, withScratchFolder } from '../media/folders';
import { hasMedia, mediaPath } from '../media/mediaFiles';
import { appendCourseJson, requireJsonWithinLimit } from './courseJson';
import { outboxPath } from './outbox';
import { COURSE_ENTRY, MEDIA_FOLDER } from './packageLayout';

type Exporter = Pick<Device, 'database' | 'files' | 'archives'>;

async function writeJson(
  { files }: Exporter,
  course: Course,
  path: string,
  onProgress: OnProgress,
) {
  await appendCourseJson(files, path, course, onProgress);
  // Better no file than one that no phone would import.
  requireJsonWithinLimit((await files.size(path)) ?? 0);
}

async function writePackage(
  device: Exporter,
  course: Course,
  path: string,
  onProgress: OnProgress,
) {
  const { files, archives } = device;
  // Once in the folder that is packed, and once in the package.
  await requireFreeSpace(files, 2 * totalBytes(course.assets));
  await withScratchFolder(files, async folder => {
    await writeJson(
      device,
      course,
      `${folder}/${COURSE_ENTRY}`,
      progressBetween(0, 0.2, onProgress),
    );
    const onCopied = progressBetween(0.2, 0.5, onProgress);
    await files.makeFolder(`${folder}/${MEDIA_FOLDER}`);
    for (const [index, asset] of course.assets.entries()) {
      await files.copy(
        mediaPath(files, asset),
        `${folder}/${MEDIA_FOLDER}/${asset.id}`,
      );
      onCopied((index + 1) / course.assets.length);
    }
    await archives.pack(folder, path, progressBetween(0.5, 1, onProgress));
  });
}

const JSON_FILE = {
  extension: 'json',
  mime: 'application/json',
  write: writeJson,
};
const PACKAGE = {
  extension: 'benchstep',
  mime: 'application/zip',
  write: writePackage,
};

async function withExportedMedia(
  files: Files,
  course: Course,
): Promise<Course> {
  const assets: Asset[] = [];
  for (const asset of withoutUnusedAssets(course).assets) {
    if (await hasMedia(files, asset)) {
      assets.push(asset);
    }
  }
  return { ...course, assets };
}

/** Writes the course for the share sheet: plain JSON, or a package if it shows any media. */
export function exportCourse(
  device: Exporter,
  courseId: string,
  onProgress?: OnProgress,
): Promise<{ path: string; mime: string }> {
  const { database, files } = device;
  return keepingMedia(device, async () => {
    const stored = await readCourse(
      database,
      courseId,
      progressBetween(0, 0.3, onProgress),
    );
    const course = await withExportedMedia(files, stored.course);
    const { extension, mime, write } =
      course.assets.length > 0 ? PACKAGE : JSON_FILE;
    const path = await outboxPath(files, course.title, extension);
    try {
      await write(device, course, path, progressBetween(0.3, 1, onProgress));
    } catch (error) {
      await files.remove(path);
      throw error;
    }
    return { path, mime };
  });
}
