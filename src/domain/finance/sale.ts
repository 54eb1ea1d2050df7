import { ZERO, type Exact } from '../numbers/exact';
import { calculateOrderTotals } from '../orders/totals';
import type { QuotedPrice } from '../records/calculationFields';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { moneyPlaces } from '../records/settings';
import { listSoldLines } from '../stock/productionRuns';

export interface Sale {
  /** The amount billed, including VAT. */
  total: Exact;
  refunds: Exact;
  /** The VAT or sales tax still owed after `refunds`. */
  vat: Exact;
  /** `total` − `refunds` − `vat`. */
  revenue: Exact;
  fees: Exact;
  /** Tax of the kind "share of the price". */
  otherTax: Exact;
}

export interface OrderSale extends Sale {
  order: Row<'order'>;
  /** Excludes lines moved to stock, which count when the finished goods are sold. */
  lines: readonly Row<'orderLine'>[];
  /** If true, the amounts cover only the lines that have a price. */
  hasUnpricedLine: boolean;
}

function calculateSale(
  prices: readonly QuotedPrice[],
  refunds: Exact,
  decimalPlaces: number,
): Sale {
  let total = ZERO;
  let fees = ZERO;
  let vat = ZERO;
  let otherTax = ZERO;
  for (const price of prices) {
    total = total.plus(price.total);
    fees = fees.plus(price.fees);
    if (price.taxTerms.kind === 'share') {
      otherTax = otherTax.plus(price.tax);
    } else {
      vat = vat.plus(price.tax);
    }
  }
  if (refunds.compare(total) >= 0) {
    return { total, refunds: total, vat: ZERO, revenue: ZERO, fees, otherTax };
  }
  if (refunds.isPositive()) {
    const refundedVat = vat.times(refunds).over(total).round(decimalPlaces);
    vat = vat.minus(refundedVat);
  }
  return { total, refunds, vat, revenue: total.minus(refunds).minus(vat), fees, otherTax };
}

/** Skips `calculateOrderTotals` for the many orders without a refund. */
function calculateCreditedRefunds(records: Records, orderId: string): Exact {
  const payments = records.where('payment', 'orderId', orderId);
  const hasRefund = payments.some(payment => payment.kind === 'refund');
  return hasRefund ? calculateOrderTotals(records, orderId).credited : ZERO;
}

export function calculateOrderSale(records: Records, order: Row<'order'>): OrderSale {
  const lines = listSoldLines(records, order.id);
  const prices = lines.map(line => line.price).filter(price => price != null);
  const refunds = calculateCreditedRefunds(records, order.id);
  const hasUnpricedLine = prices.length < lines.length;
  return { order, lines, hasUnpricedLine, ...calculateSale(prices, refunds, moneyPlaces(records)) };
}

/** The line with `price` bears the refunds of `order` in proportion to its total. */
export function calculateLineSale(records: Records, order: Row<'order'>, price: QuotedPrice): Sale {
  const decimalPlaces = moneyPlaces(records);
  if (calculateCreditedRefunds(records, order.id).isZero()) {
    return calculateSale([price], ZERO, decimalPlaces);
  }
  const { refunds, total } = calculateOrderSale(records, order);
  const lineRefunds = total.isZero() ? ZERO : refunds.times(price.total).over(total);
  return calculateSale([price], lineRefunds.round(decimalPlaces), decimalPlaces);
}

/** Returns null if `cost` is unknown. */
export function calculateSaleProfit(sale: Sale, cost: Exact | null): Exact | null {
  if (cost === null) {
    return null;
  }
  return sale.revenue.minus(sale.fees).minus(sale.otherTax).minus(cost);
}
