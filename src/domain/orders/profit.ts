import { calculateOrderSale } from '../finance/sale';
import { calculateOrderResult, type OrderResult } from '../finance/summary';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';

/** Returns the figures that Finance counts for `order` once it is delivered. */
export function calculateOrderProfit(records: Records, order: Row<'order'>): OrderResult {
  const result = calculateOrderResult(records, calculateOrderSale(records, order));
  return order.status === 'cancelled' ? { ...result, profit: null } : result;
}

/** False if the profit is unknown or hidden. */
export function isUnprofitable(records: Records, order: Row<'order'>): boolean {
  return calculateOrderProfit(records, order).profit?.isNegative() ?? false;
}
