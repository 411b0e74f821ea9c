import type { Share } from '../../course/api/sharing';
import type { Database, SqlValue, Statement } from '../../device/database';
import {
  keyValues,
  OF_ACCOUNT_COURSE,
  type AccountCourse,
} from './AccountCourse';

/** What the phone knows of a course's backup in one account. */
export interface BackupRecord {
  courseId: string;
  title: string;
  /** The course's own, now. */
  revision: number;
  /** The revision that the server holds, as `remoteVersion`. */
  savedRevision: number | null;
  remoteVersion: number | null;
  backedUpAt: string | null;
  /** While a backup is pending, the revision at which it was asked for. */
  wantedRevision: number | null;
  /** A newer version on the server, which waits for the user's choice. */
  conflictVersion: number | null;
  share: Share | null;
}

async function readRecords(
  database: Database,
  condition: string,
  params: string[],
): Promise<BackupRecord[]> {
  const rows = await database.query<
    Omit<BackupRecord, 'share'> & { share: string | null }
  >(
    `SELECT course_id AS courseId, title, revision, saved_revision AS savedRevision,
       remote_version AS remoteVersion, backed_up_at AS backedUpAt,
       wanted_revision AS wantedRevision, conflict_version AS conflictVersion, share
     FROM backups JOIN courses ON courses.id = course_id WHERE ${condition}`,
    params,
  );
  return rows.map(row => ({ ...row, share: JSON.parse(row.share ?? 'null') }));
}

export function listBackupRecords(database: Database, accountId: string) {
  return readRecords(database, 'account_id = ?', [accountId]);
}

export async function findBackupRecord(database: Database, key: AccountCourse) {
  const [record] = await readRecords(
    database,
    OF_ACCOUNT_COURSE,
    keyValues(key),
  );
  return record ?? null;
}

// The rest give statements, so that a change can commit together with a course.

const CURRENT_REVISION = '(SELECT revision FROM courses WHERE id = course_id)';

function change(
  key: AccountCourse,
  assignments: string,
  values: SqlValue[] = [],
): Statement[] {
  return [
    [
      'INSERT OR IGNORE INTO backups (account_id, course_id) SELECT ?, id FROM courses WHERE id = ?',
      [key.accountId, key.courseId],
    ],
    [
      `UPDATE backups SET ${assignments} WHERE ${OF_ACCOUNT_COURSE}`,
      [...values, ...keyValues(key)],
    ],
  ];
}

export const markWanted = (key: AccountCourse) =>
  change(key, `wanted_revision = ${CURRENT_REVISION}, conflict_version = NULL`);

export const markUnwanted = (key: AccountCourse) =>
  change(key, 'wanted_revision = NULL');

export const markConflict = (key: AccountCourse, version: number) =>
  change(key, 'wanted_revision = NULL, conflict_version = ?', [version]);

export const markShared = (key: AccountCourse, share: Share | null) =>
  change(key, 'share = ?', [share && JSON.stringify(share)]);

/** A request that was made after a later edit stays pending. */
export const markSaved = (
  key: AccountCourse,
  revision: number,
  remoteVersion: number,
) =>
  change(
    key,
    `saved_revision = ?, remote_version = ?, backed_up_at = ?,
     wanted_revision = CASE WHEN wanted_revision > ? THEN wanted_revision END`,
    [revision, remoteVersion, new Date().toISOString(), revision],
  );

/** The next backup may replace this version. */
export const markServerVersion = (key: AccountCourse, version: number) =>
  change(key, 'saved_revision = NULL, remote_version = ?', [version]);

/** The phone's course has just been replaced by this version. */
export const markRestored = (
  key: AccountCourse,
  remoteVersion: number,
  backedUpAt: string,
) =>
  change(
    key,
    `saved_revision = ${CURRENT_REVISION}, remote_version = ?, backed_up_at = ?,
     wanted_revision = NULL, conflict_version = NULL`,
    [remoteVersion, backedUpAt],
  );

export const markDeletedOnServer = (key: AccountCourse): Statement[] => [
  ...change(
    key,
    'saved_revision = NULL, remote_version = NULL, backed_up_at = NULL, conflict_version = NULL, share = NULL',
  ),
  [`DELETE FROM uploads WHERE ${OF_ACCOUNT_COURSE}`, keyValues(key)],
];
