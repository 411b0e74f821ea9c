import type { Database, Statement } from '../../device/database';
import { courses } from './001-courses';
import { media } from './002-media';
import { cloud } from './003-cloud';
import { progress } from './004-progress';

// Append only: a migration that has been released never changes.
const MIGRATIONS = [courses, media, cloud, progress];

export async function migrate(database: Database): Promise<void> {
  await database.batch([
    ['CREATE TABLE IF NOT EXISTS migrations (number INTEGER PRIMARY KEY)'],
  ]);
  const applied = await database.query('SELECT number FROM migrations');
  for (const [index, steps] of MIGRATIONS.entries()) {
    if (index >= applied.length) {
      await database.batch([
        ...steps.map((sql): Statement => [sql]),
        ['INSERT INTO migrations (number) VALUES (?)', [index + 1]],
      ]);
    }
  }
}
