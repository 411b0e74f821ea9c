import type { Database } from '../../device/database';

const ACCOUNT_TABLES = ['backups', 'uploads', 'consents', 'queued_reports'];

/** Removes all that the phone keeps for an account. The courses stay. */
export function forgetAccount(
  database: Database,
  accountId: string,
): Promise<void> {
  return database.batch(
    ACCOUNT_TABLES.map(table => [
      `DELETE FROM ${table} WHERE account_id = ?`,
      [accountId],
    ]),
  );
}
