import { createStore } from '../../scene/store';
import type { AccountCourse } from '../../storage/cloud/AccountCourse';
import {
  findBackupRecord,
  listBackupRecords,
  markUnwanted,
  markWanted,
} from '../../storage/cloud/backups';
import type { Database } from '../../device/database';
import { failedWith, requireNotCancelled } from '../CloudError';
import { keyOf, type Connection, type Session } from '../connection';
import { createWorkQueue } from '../workQueue';
import { sendBackup } from './sendBackup';

/** The latest attempt at a backup: under way or in line, or else why it failed. */
export interface BackupAttempt {
  progress?: number;
  error?: unknown;
}

export type BackupQueue = ReturnType<typeof createBackupQueue>;

const nameOf = ({ accountId, courseId }: AccountCourse) =>
  `${accountId} ${courseId}`;

/** Backs up one course at a time. A backup stays pending, across restarts, until it is done. */
export function createBackupQueue(
  database: Database,
  connection: Connection,
  onChanged: () => Promise<unknown>,
) {
  const attempts = createStore<Record<string, BackupAttempt | undefined>>({});
  const jobs = new Map<AbortController, string>();
  const queue = createWorkQueue(connection, catchUp);

  async function catchUp(session: Session) {
    const records = await listBackupRecords(database, session.user.id);
    await Promise.all(
      records
        .filter(({ wantedRevision }) => wantedRevision !== null)
        .map(({ courseId }) => enqueue(session, courseId)),
    );
  }

  function enqueue(session: Session, courseId: string): Promise<void> {
    const key = keyOf(session, courseId);
    const name = nameOf(key);
    const job = new AbortController();
    const onProgress = (progress: number) => {
      if (jobs.has(job)) {
        attempts.update({ [name]: { progress } });
      }
    };
    jobs.set(job, name);
    onProgress(attempts.get()[name]?.progress ?? 0);

    return queue.add(async () => {
      let failure: BackupAttempt | undefined;
      try {
        requireNotCancelled(job.signal);
        const record = await findBackupRecord(database, key);
        if (record && record.wantedRevision !== null) {
          onProgress(0);
          await sendBackup(session, record, { signal: job.signal, onProgress });
        }
      } catch (error) {
        failure = failedWith(error, 'cancelled') ? undefined : { error };
        throw error;
      } finally {
        jobs.delete(job);
        await onChanged();
        attempts.update({ [name]: failure });
      }
    });
  }

  return {
    start: queue.start,
    resume: queue.resume,
    subscribe: attempts.subscribe,
    attemptAt: (key: AccountCourse) => attempts.get()[nameOf(key)],

    /** Settles with the first attempt, whose outcome is then in the course's backup record. */
    async backUp(session: Session, courseId: string): Promise<void> {
      await database.batch(markWanted(keyOf(session, courseId)));
      await enqueue(session, courseId);
    },

    async cancel(key: AccountCourse): Promise<void> {
      await database.batch(markUnwanted(key));
      for (const [job, name] of jobs) {
        if (name === nameOf(key)) {
          jobs.delete(job);
          job.abort();
        }
      }
      await onChanged();
      attempts.update({ [nameOf(key)]: undefined });
    },
  };
}
