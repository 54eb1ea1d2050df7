import { calculatePercentage, sumIfKnown, type Exact } from '../numbers/exact';
import type { Records } from '../records/records';
import {
  calculateActualCost,
  calculateWasteOutsideOrders,
  sumEntryCosts,
} from '../stock/actualCost';
import { filterConsumption } from '../stock/entry';
import { isInFinishedGoods, listSoldLines } from '../stock/productionRuns';
import { isInPeriod, type Period } from './period';
import { calculateRevenue, type PeriodRevenue } from './revenue';
import { calculateSaleProfit, type OrderSale } from './sale';

export interface OrderResult {
  sale: OrderSale;
  cost: Exact | null;
  /** Null if the cost or the price of any line is unknown. */
  profit: Exact | null;
}

/** Null marks an amount that is unknown because stock or an order line has no price. */
export interface FinanceSummary extends PeriodRevenue {
  orderResults: readonly OrderResult[];
  /** The actual cost of the delivered orders. */
  cost: Exact | null;
  wasteOutsideOrders: Exact | null;
  cancelledOrderCost: Exact | null;
  /** `revenue` less `cost`, `fees`, `otherTax`, `wasteOutsideOrders` and `cancelledOrderCost`. */
  profit: Exact | null;
  /** `profit` as a percentage of `revenue`. Also null if `revenue` is zero. */
  marginPct: Exact | null;
}

export function calculateOrderResult(records: Records, sale: OrderSale): OrderResult {
  const cost = sumIfKnown(sale.lines.map(line => calculateActualCost(records, line)));
  const profit = sale.hasUnpricedLine ? null : calculateSaleProfit(sale, cost);
  return { sale, cost, profit };
}

/** Returns the cost of the stock consumed by the orders cancelled in `period`. */
function calculateCancelledOrderCost(records: Records, period: Period): Exact | null {
  const entries = records
    .where('order', 'status', 'cancelled')
    .filter(order => isInPeriod(order.statusAt, period))
    // `calculateWasteOutsideOrders` covers the entries of an order without sold lines.
    .filter(order => listSoldLines(records, order.id).length > 0)
    .flatMap(order => filterConsumption(records.where('entry', 'orderId', order.id)))
    .filter(entry => !isInFinishedGoods(records, entry));
  return sumEntryCosts(records, entries);
}

export function calculateFinanceSummary(records: Records, period: Period): FinanceSummary {
  const periodRevenue = calculateRevenue(records, period);
  const orderResults = periodRevenue.sales.map(sale => calculateOrderResult(records, sale));
  const cost = sumIfKnown(orderResults.map(result => result.cost));
  const wasteOutsideOrders = calculateWasteOutsideOrders(records, period.from, period.to);
  const cancelledOrderCost = calculateCancelledOrderCost(records, period);
  const totalCost = sumIfKnown([cost, wasteOutsideOrders, cancelledOrderCost]);
  const profit =
    periodRevenue.unpricedOrderCount > 0 ? null : calculateSaleProfit(periodRevenue, totalCost);
  return {
    ...periodRevenue,
    orderResults,
    cost,
    wasteOutsideOrders,
    cancelledOrderCost,
    profit,
    marginPct: calculatePercentage(profit, periodRevenue.revenue),
  };
}

/** Returns the orders with a negative profit, the largest loss first. */
export function listUnprofitableOrders(summary: FinanceSummary): OrderResult[] {
  return summary.orderResults
    .filter((result): result is OrderResult & { profit: Exact } => result.profit !== null)
    .filter(result => result.profit.isNegative())
    .sort((first, second) => first.profit.compare(second.profit));
}

export function listOrdersWithUnknownProfit(summary: FinanceSummary): OrderResult[] {
  return summary.orderResults
    .filter(result => result.profit === null)
    .sort((first, second) => first.sale.order.number - second.sale.order.number);
}
