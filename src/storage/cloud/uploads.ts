import type { Database, Statement } from '../../device/database';
import {
  keyValues,
  OF_ACCOUNT_COURSE,
  type AccountCourse,
} from './AccountCourse';

export async function listUploadedAssetIds(
  database: Database,
  key: AccountCourse,
): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>(
    `SELECT asset_id AS id FROM uploads WHERE ${OF_ACCOUNT_COURSE}`,
    keyValues(key),
  );
  return new Set(rows.map(({ id }) => id));
}

/** The server names a file's key only to the phone that uploads it. */
export function markUploaded(
  key: AccountCourse,
  assetId: string,
  remoteKey: string | null = null,
): Statement {
  return [
    'INSERT OR REPLACE INTO uploads (course_id, account_id, asset_id, remote_key) VALUES (?, ?, ?, ?)',
    [...keyValues(key), assetId, remoteKey],
  ];
}
