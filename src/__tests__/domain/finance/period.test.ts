import { getCalendarPeriod, getDayRangePeriod } from '@/domain/finance/period';

function getLocalMidnight(day) {
  return new Date(`${day}T00:00:00`).getTime();
}

test.each([
  ['month', '2025-03-15', 0, '2025-03-01', '2025-04-01'],
  ['month', '2024-03-31', -1, '2024-02-01', '2024-03-01'],
  ['month', '2025-01-01', -1, '2024-12-01', '2025-01-01'],
  ['quarter', '2025-05-20', 0, '2025-04-01', '2025-07-01'],
  ['quarter', '2025-12-31', 1, '2026-01-01', '2026-04-01'],
  ['year', '2024-02-29', -1, '2023-01-01', '2024-01-01'],
])('the %s of %s at offset %d runs from %s until %s', (unit, day, offset, from, to) => {
  expect(getCalendarPeriod(unit, getLocalMidnight(day), offset)).toEqual({
    from: getLocalMidnight(from),
    to: getLocalMidnight(to),
  });
});

test('a day range includes the whole of its last day', () => {
  expect(getDayRangePeriod('2025-03-30', '2025-03-30')).toEqual({
    from: getLocalMidnight('2025-03-30'),
    to: getLocalMidnight('2025-03-31'),
  });
});
