import { addDays, addMonths, parseISO, startOfMonth, startOfQuarter, startOfYear } from 'date-fns';

/** Timestamps at local midnight: `from` is inclusive and `to` is exclusive. */
export interface Period {
  from: number;
  to: number;
}

const CALENDAR_UNITS = {
  month: { getStart: startOfMonth, monthCount: 1 },
  quarter: { getStart: startOfQuarter, monthCount: 3 },
  year: { getStart: startOfYear, monthCount: 12 },
};

export type CalendarUnit = keyof typeof CALENDAR_UNITS;

/** Returns the `unit` that contains `timestamp`, shifted by `offset` units. */
export function getCalendarPeriod(unit: CalendarUnit, timestamp: number, offset = 0): Period {
  const { getStart, monthCount } = CALENDAR_UNITS[unit];
  const start = getStart(addMonths(timestamp, offset * monthCount));
  const end = getStart(addMonths(start, monthCount));
  return { from: start.getTime(), to: end.getTime() };
}

/** Includes both `firstDay` and `lastDay`, given as yyyy-MM-dd. */
export function getDayRangePeriod(firstDay: string, lastDay: string): Period {
  return { from: parseISO(firstDay).getTime(), to: addDays(parseISO(lastDay), 1).getTime() };
}

export function isInPeriod(timestamp: number, period: Period): boolean {
  return timestamp >= period.from && timestamp < period.to;
}

/** Returns the last millisecond of `period`, or `now` if that is earlier. */
export function getLatestTimestamp(period: Period, now: number): number {
  return Math.min(period.to - 1, now);
}
