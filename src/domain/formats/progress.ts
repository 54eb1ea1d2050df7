/**
 * Receives a `fraction` from 0 to 1. Readers await it between chunks of work, so it can yield
 * to the event loop, or throw to cancel the read.
 */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Maps a subtask's progress onto the range from `start` to `end` of `onProgress`. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + (end - start) * fraction);
}
