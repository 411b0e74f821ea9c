/** Hears how far long work has come, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const SLICE_MS = 24;

/** Returns a function to await inside a long loop. It lets other work run every few frames. */
export function createPacer(): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  };
}

/** Gives one step of longer work its share of the progress bar. */
export function progressBetween(
  from: number,
  to: number,
  onProgress?: OnProgress,
): OnProgress {
  return fraction => onProgress?.(from + (to - from) * fraction);
}
