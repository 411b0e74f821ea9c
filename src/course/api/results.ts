/** What a learner did in one stage, summed over every visit of the run. */
interface StageReport {
  /** The stage's id in the published course. */
  stageId: string;
  activeMs: number;
  wrongTaps: number;
}

interface RunFigures {
  /** The published version that was played. */
  version: number;
  startedAt: string;
  finishedAt: string | null;
  activeMs: number;
  /** The first-try score is `right` of `asked`. */
  right: number;
  asked: number;
}

/** The body of `PUT /shared/{code}/runs/{id}`: the whole run so far. */
export interface RunReport extends RunFigures {
  stages: StageReport[];
}

export interface RunRow extends RunFigures {
  /** Unique among a course's rows. */
  id: string;
  email: string;
}

/** The answer to `GET /courses/{id}/results/runs`, latest start first. */
export interface RunPage {
  runs: RunRow[];
  /** The `after` of the next page. */
  next: string | null;
}

export interface ResultTotals {
  learners: number;
  completedLearners: number;
  runs: number;
  completedRuns: number;
  /** From 0 to 1, over the completed runs that asked something. */
  averageScore: number | null;
  /** Over the completed runs. */
  averageActiveMs: number | null;
}

export interface StageFigures {
  stageId: string;
  title: string;
  /** Both count from 1; `stageNumber` within its lesson. */
  lessonNumber: number;
  stageNumber: number;
  /** The runs that reached this stage, which the next two figures cover. */
  runs: number;
  averageActiveMs: number;
  wrongTaps: number;
}

/** The answer to `GET /courses/{id}/results`, with the first page of rows. */
export interface Results extends RunPage {
  totals: ResultTotals;
  stages: StageFigures[];
}
