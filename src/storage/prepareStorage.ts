import { SAMPLES } from '../config/samples';
import { parseCourse } from '../course/format/parseCourse';
import type { Database } from '../device/database';
import { discardUnfinishedCourses, writeCourse } from './courses/writeCourse';
import { removeUnusedMedia, type Storage } from './media/cleanUp';
import { foldersOf } from './media/folders';
import { failInterruptedImports } from './media/shelf';
import { migrate } from './migrations';

async function installSamples(database: Database): Promise<void> {
  const installed = await database.query<{ id: string; updatedAt: string }>(
    "SELECT id, updated_at AS updatedAt FROM courses WHERE access = 'sample'",
  );
  for (const { document } of SAMPLES) {
    if (
      !installed.some(
        ({ id, updatedAt }) =>
          id === document.id && updatedAt === document.updatedAt,
      )
    ) {
      await writeCourse(database, await parseCourse(document), {
        access: 'sample',
      });
    }
  }
}

/** Runs once at launch, before any screen reads storage. */
export async function prepareStorage(storage: Storage): Promise<void> {
  const { database, files } = storage;
  // Leftovers go first, since on a full disk they hold the room that the next steps need.
  await files.remove(foldersOf(files).scratch);
  await migrate(database);
  await discardUnfinishedCourses(database);
  await removeUnusedMedia(storage);
  await failInterruptedImports(database);
  await installSamples(database);
}
