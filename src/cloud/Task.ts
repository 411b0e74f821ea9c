import { progressBetween, type OnProgress } from '../course/pacing';
import { totalBytes } from '../storage/media/folders';

/** What long work is told by whoever waits for it. */
export interface Task {
  signal?: AbortSignal;
  onProgress?: OnProgress;
}

/** One step of the task, with its share of the progress bar. */
export function stepOf(task: Task, from: number, to: number): Task {
  return { ...task, onProgress: progressBetween(from, to, task.onProgress) };
}

/** Moves files one after another, with progress by their sizes. */
export async function moveEach<File extends { bytes: number }>(
  files: readonly File[],
  { onProgress }: Task,
  move: (file: File, onBytes: (bytes: number) => void) => Promise<void>,
): Promise<void> {
  const total = totalBytes(files);
  let done = 0;
  for (const file of files) {
    const before = done;
    await move(file, bytes => onProgress?.((before + bytes) / total));
    done += file.bytes;
    onProgress?.(done / total);
  }
}
