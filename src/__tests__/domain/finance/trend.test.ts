import { getCalendarPeriod, getDayRangePeriod } from '@/domain/finance/period';
import { calculateMonthlyTrend, getTrendRange } from '@/domain/finance/trend';
import { buildDeliveredOrder, buildPrice, MID_MARCH } from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

async function calculateFirstQuarterTrend() {
  const { records } = await openReplica([
    ...buildDeliveredOrder(1, [{ price: buildPrice('80') }], {
      statusAt: getCalendarPeriod('month', MID_MARCH, -3).from,
    }),
    ...buildDeliveredOrder(2, [{ price: buildPrice('100') }], {
      statusAt: getCalendarPeriod('month', MID_MARCH, -2).from,
    }),
    ...buildDeliveredOrder(3, [{ price: buildPrice('50') }]),
  ]);
  return calculateMonthlyTrend(records, MID_MARCH, 3);
}

test('months run oldest first and include those without orders', async () => {
  const months = await calculateFirstQuarterTrend();
  expect(months.map(month => month.revenue.toDecimal())).toEqual(['100', '0', '50']);
});

test('the change is relative to the previous month, unless that had no revenue', async () => {
  const months = await calculateFirstQuarterTrend();
  expect(months.map(month => month.revenueChangePct?.toDecimal())).toEqual([
    '25',
    '-100',
    undefined,
  ]);
});

test.each([
  ['2025-02-01', '2025-02-28', 6, '2025-02-01'],
  ['2025-01-01', '2025-12-31', 6, '2025-03-01'],
  ['2024-03-10', '2024-10-05', 8, '2024-10-01'],
  ['2020-01-01', '2024-12-31', 12, '2024-12-01'],
])(
  'the trend for %s to %s has %d months, the last from %s',
  (firstDay, lastDay, monthCount, lastMonth) => {
    expect(getTrendRange(getDayRangePeriod(firstDay, lastDay), MID_MARCH)).toEqual({
      monthCount,
      lastMonthStart: new Date(`${lastMonth}T00:00:00`).getTime(),
    });
  },
);
