import { sum } from '../numbers/exact';
import type { Records } from '../records/records';
import { isInPeriod, type Period } from './period';
import { calculateOrderSale, type OrderSale, type Sale } from './sale';

export interface PeriodRevenue extends Sale {
  sales: readonly OrderSale[];
  orderCount: number;
  /** The number of orders with a line that has no price, which the amounts exclude. */
  unpricedOrderCount: number;
}

/** Sums the orders delivered in `period`. Reads no costs, so it replays no stock. */
export function calculateRevenue(records: Records, period: Period): PeriodRevenue {
  const sales = records
    .where('order', 'status', 'delivered')
    .filter(order => isInPeriod(order.statusAt, period))
    .map(order => calculateOrderSale(records, order))
    .filter(sale => sale.lines.length > 0);
  const sumField = (field: keyof Sale) => sum(sales.map(sale => sale[field]));
  return {
    sales,
    orderCount: sales.length,
    unpricedOrderCount: sales.filter(sale => sale.hasUnpricedLine).length,
    total: sumField('total'),
    refunds: sumField('refunds'),
    vat: sumField('vat'),
    revenue: sumField('revenue'),
    fees: sumField('fees'),
    otherTax: sumField('otherTax'),
  };
}
