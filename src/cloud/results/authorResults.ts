import type { Results, RunPage, StageFigures } from '../../course/api/results';
import { outboxPath } from '../../storage/packages/outbox';
import type { Session } from '../connection';

export function fetchResults({ api }: Session, courseId: string) {
  return api.call<Results>('GET', `/courses/${courseId}/results`);
}

export function fetchMoreRuns(
  { api }: Session,
  courseId: string,
  after: string,
) {
  return api.call<RunPage>(
    'GET',
    `/courses/${courseId}/results/runs?after=${encodeURIComponent(after)}`,
  );
}

/** Hands every run to the share sheet, as a CSV file of this name. */
export async function exportResults(
  { api, device: { files, sharing } }: Session,
  courseId: string,
  name: string,
): Promise<void> {
  const path = await outboxPath(files, name, 'csv');
  await api.download(`/courses/${courseId}/results.csv`, { path });
  await sharing.shareFile(path, 'text/csv');
}

export const wrongTapsPerRun = ({ wrongTaps, runs }: StageFigures) =>
  runs && wrongTaps / runs;

/** Where a run meets the most wrong taps; among equals, where it takes longest. */
export function hardestStage(
  stages: readonly StageFigures[],
): StageFigures | undefined {
  const reached = stages.filter(({ runs }) => runs > 0);
  reached.sort(
    (a, b) =>
      wrongTapsPerRun(b) - wrongTapsPerRun(a) ||
      b.averageActiveMs - a.averageActiveMs,
  );
  return reached.length > 1 ? reached[0] : undefined;
}
