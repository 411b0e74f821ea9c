import {
  listQueuedReports,
  removeQueuedReport,
} from '../../storage/cloud/reports';
import { isRefusal } from '../CloudError';
import type { Connection, Session } from '../connection';
import { createWorkQueue, type WorkQueue } from '../workQueue';

async function sendReports({ api, user, device: { database } }: Session) {
  for (const queued of await listQueuedReports(database, user.id)) {
    const { code, runId, report } = queued;
    try {
      await api.call('PUT', `/shared/${code}/runs/${runId}`, { body: report });
    } catch (error) {
      // A report for a link that was revoked has nowhere to go, and must not hold up the rest.
      if (!isRefusal(error)) {
        throw error;
      }
    }
    await removeQueuedReport(database, user.id, queued);
  }
}

/** Sends the signed-in learner's queued reports. The server counts a run once, by its id. */
export function createReportQueue(connection: Connection): WorkQueue {
  const queue: WorkQueue = createWorkQueue(connection, session =>
    queue.add(() => sendReports(session)),
  );
  return queue;
}
