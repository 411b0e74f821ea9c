import { progressBetween, type OnProgress } from '../course/pacing';

/** What long work is told by whoever waits for it. */
export interface Task {
  signal?: AbortSignal;
  onProgress?: OnProgress;
}

/** One step of the task, with its share of the progress bar. */
export function stepOf(task: Task, from: number, to: number): Task {
  return { ...task, onProgress: progressBetween(from, to, task.onProgress) };
}
