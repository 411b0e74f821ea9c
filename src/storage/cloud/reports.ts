import type { RunReport } from '../../course/api/results';
import type { Database } from '../../device/database';
import {
  keyValues,
  OF_ACCOUNT_COURSE,
  type AccountCourse,
} from './AccountCourse';

export type Consent = 'unasked' | 'given' | 'refused';

export interface QueuedReport {
  runId: string;
  code: string;
  report: RunReport;
}

export async function readConsent(
  database: Database,
  key: AccountCourse,
): Promise<Consent> {
  const [answer] = await database.query<{ isGiven: number }>(
    `SELECT is_given AS isGiven FROM consents WHERE ${OF_ACCOUNT_COURSE}`,
    keyValues(key),
  );
  if (!answer) {
    return 'unasked';
  }
  return answer.isGiven ? 'given' : 'refused';
}

/** A refusal also drops the reports that have not gone out yet. */
export function saveConsent(
  database: Database,
  key: AccountCourse,
  isGiven: boolean,
): Promise<void> {
  const values = [...keyValues(key), Number(isGiven)];
  return database.batch([
    [
      'INSERT OR REPLACE INTO consents (course_id, account_id, is_given) VALUES (?, ?, ?)',
      values,
    ],
    [`DELETE FROM queued_reports WHERE ${OF_ACCOUNT_COURSE} AND NOT ?`, values],
  ]);
}

/** Replaces the run's earlier report. Without consent, nothing is queued. */
export function queueReport(
  database: Database,
  key: AccountCourse,
  { runId, code, report }: QueuedReport,
): Promise<void> {
  return database.batch([
    [
      `INSERT OR REPLACE INTO queued_reports (course_id, account_id, run_id, code, report)
       SELECT course_id, account_id, ?, ?, ? FROM consents WHERE ${OF_ACCOUNT_COURSE} AND is_given`,
      [runId, code, JSON.stringify(report), ...keyValues(key)],
    ],
  ]);
}

export async function listQueuedReports(
  database: Database,
  accountId: string,
): Promise<QueuedReport[]> {
  const rows = await database.query<Record<keyof QueuedReport, string>>(
    'SELECT run_id AS runId, code, report FROM queued_reports WHERE account_id = ? ORDER BY rowid',
    [accountId],
  );
  return rows.map(row => ({ ...row, report: JSON.parse(row.report) }));
}

/** A newer report of the same run stays in the queue. */
export function removeQueuedReport(
  database: Database,
  accountId: string,
  { runId, report }: QueuedReport,
): Promise<void> {
  return database.batch([
    [
      'DELETE FROM queued_reports WHERE account_id = ? AND run_id = ? AND report = ?',
      [accountId, runId, JSON.stringify(report)],
    ],
  ]);
}
