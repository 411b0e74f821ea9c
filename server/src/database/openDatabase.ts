import pg from 'pg';
import { DataSource } from 'typeorm';
import { OneTimeCodes, Sessions, Users } from '../accounts/tables';
import { AiJobs } from '../ai/tables';
import { Backups, CourseVersions } from '../backups/tables';
import { RateCounts } from '../limits/tables';
import { Assets, MediaFiles, MediaPieces } from '../media/tables';
import { Runs } from '../results/tables';
import { ShareLinks, Snapshots } from '../sharing/tables';
import { SECOND } from '../time';
import { CreateTables } from './migrations/001-createTables';
import { PostgresNames } from './PostgresNames';

/** Servers that start at the same moment take turns, and the later ones find nothing to do. */
async function migrate(database: DataSource): Promise<void> {
  await database.transaction(async turn => {
    await turn.query(`SELECT pg_advisory_xact_lock(hashtext('migrations'))`);
    await database.runMigrations({ transaction: 'all' });
  });
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(
  url: string,
  poolSize: number,
): Promise<DataSource> {
  const database = await new DataSource({
    type: 'postgres',
    driver: pg,
    url,
    poolSize,
    applicationName: 'benchstep',
    connectTimeoutMS: 20 * SECOND,
    extra: { keepAlive: true, keepAliveInitialDelayMillis: 10 * SECOND },
    installExtensions: false,
    namingStrategy: new PostgresNames(),
    entities: [
      Users,
      Sessions,
      OneTimeCodes,
      RateCounts,
      CourseVersions,
      Backups,
      MediaFiles,
      MediaPieces,
      Assets,
      ShareLinks,
      Snapshots,
      Runs,
      AiJobs,
    ],
    migrations: [CreateTables],
  }).initialize();
  try {
    await migrate(database);
    return database;
  } catch (failure) {
    await database.destroy();
    throw failure;
  }
}
