import { calculateCashFlow } from '@/domain/finance/cash';
import { getCalendarPeriod } from '@/domain/finance/period';
import { order } from '../../../../test/support/records';
import { buildPayment, MID_MARCH } from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

const MARCH = getCalendarPeriod('month', MID_MARCH);

async function calculateNetReceived(payments) {
  const { records } = await openReplica([order('order1', 1), ...payments]);
  return calculateCashFlow(records, MARCH).netReceived.toDecimal();
}

test('cash received is advances, payments and tips less refunds', async () => {
  const netReceived = await calculateNetReceived([
    buildPayment(1, 'advance', '30.1'),
    buildPayment(1, 'payment', '70.2'),
    buildPayment(1, 'tip', '5'),
    buildPayment(1, 'refund', '12'),
  ]);
  expect(netReceived).toBe('93.3');
});

test('a payment counts in the period of its own date', async () => {
  const netReceived = await calculateNetReceived([
    buildPayment(1, 'advance', '30', MARCH.from - 1),
    buildPayment(1, 'payment', '70', MARCH.from),
  ]);
  expect(netReceived).toBe('70');
});
