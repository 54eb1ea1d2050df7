import { differenceInCalendarMonths } from 'date-fns';
import { calculatePercentage, type Exact } from '../numbers/exact';
import type { Records } from '../records/records';
import { getCalendarPeriod, getLatestTimestamp, type Period } from './period';
import { calculateRevenue } from './revenue';
import { calculateFinanceSummary } from './summary';

export interface TrendMonth {
  period: Period;
  revenue: Exact;
  profit: Exact | null;
  /** The change from the previous month. Null if that month had no revenue. */
  revenueChangePct: Exact | null;
}

const MIN_MONTH_COUNT = 6;
const MAX_MONTH_COUNT = 12;

/** Covers the months of `period` up to `now`, extended or cut at the start to 6–12 months. */
export function getTrendRange(period: Period, now: number) {
  const lastMonthStart = getCalendarPeriod('month', getLatestTimestamp(period, now)).from;
  const periodMonthCount = differenceInCalendarMonths(lastMonthStart, period.from) + 1;
  const monthCount = Math.min(MAX_MONTH_COUNT, Math.max(MIN_MONTH_COUNT, periodMonthCount));
  return { lastMonthStart, monthCount };
}

/** Returns `monthCount` months, oldest first, ending with the month of `lastTimestamp`. */
export function calculateMonthlyTrend(
  records: Records,
  lastTimestamp: number,
  monthCount: number,
): TrendMonth[] {
  const baseline = getCalendarPeriod('month', lastTimestamp, -monthCount);
  let previousRevenue = calculateRevenue(records, baseline).revenue;
  const months: TrendMonth[] = [];
  for (let offset = 1 - monthCount; offset <= 0; offset += 1) {
    const period = getCalendarPeriod('month', lastTimestamp, offset);
    const { revenue, profit } = calculateFinanceSummary(records, period);
    const revenueChangePct = calculatePercentage(revenue.minus(previousRevenue), previousRevenue);
    months.push({ period, revenue, profit, revenueChangePct });
    previousRevenue = revenue;
  }
  return months;
}
