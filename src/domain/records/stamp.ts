/**
 * A hybrid logical clock reading: time, a counter and the device, at fixed
 * widths so that a later stamp is a greater string.
 */
export type Stamp = string;

const TIME_WIDTH = 9;
const COUNTER_WIDTH = 3;
const DEVICE_START = TIME_WIDTH + COUNTER_WIDTH;
const MAX_COUNTER = 36 * 36 * 36 - 1;

export const STAMP_PATTERN = /^[0-9a-z]{13,40}$/;

function formatStamp(time: number, counter: number, device: string): Stamp {
  return (
    time.toString(36).padStart(TIME_WIDTH, '0') +
    counter.toString(36).padStart(COUNTER_WIDTH, '0') +
    device
  );
}

export function stampTime(stamp: Stamp): number {
  return parseInt(stamp.slice(0, TIME_WIDTH), 36);
}

export function stampDevice(stamp: Stamp): string {
  return stamp.slice(DEVICE_START);
}

/** A stamp later than `after`, however far the wall clock has gone back. */
export function nextStamp(after: Stamp | null, now: number, device: string): Stamp {
  const wallTime = Math.max(0, Math.floor(now));
  if (!after || wallTime > stampTime(after)) {
    return formatStamp(wallTime, 0, device);
  }
  const counter = parseInt(after.slice(TIME_WIDTH, DEVICE_START), 36);
  return counter < MAX_COUNTER
    ? formatStamp(stampTime(after), counter + 1, device)
    : formatStamp(stampTime(after) + 1, 0, device);
}
