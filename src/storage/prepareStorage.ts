import { SAMPLES } from '../config/samples';
import { parseCourse } from '../course/format/parseCourse';
import type { Database } from '../device/database';
import type { Device } from '../device/Device';
import { discardUnfinishedCourses, writeCourse } from './courses/writeCourse';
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
export async function prepareStorage({
  database,
}: Pick<Device, 'database'>): Promise<void> {
  await migrate(database);
  await discardUnfinishedCourses(database);
  await installSamples(database);
}
