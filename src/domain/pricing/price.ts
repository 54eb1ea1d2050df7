import { exact, ONE, percent, sum, type Exact, type Numeric } from '../numbers/exact';
import type { Fees, Pricing, Tax } from '../records/calculationFields';

export interface SaleTerms {
  places: number;
  quantity: number;
  fees: Fees;
  tax: Tax;
  discountPct: Numeric;
}

export interface Price {
  listUnitPrice: Exact;
  unitPrice: Exact;
  subtotal: Exact;
  tax: Exact;
  fees: Exact;
  total: Exact;
  /** Null while the cost is unknown. */
  profit: Exact | null;
}

export function calculateFixedFees({ fees, quantity, places }: SaleTerms): Exact {
  return exact(fees.feePerPiece).times(quantity).plus(fees.feePerOrder).round(places);
}

export function calculatePercentFee(total: Exact, feePct: Numeric, decimalPlaces: number): Exact {
  return total.times(percent(feePct)).round(decimalPlaces);
}

/** Returns the fraction of the subtotal that remains after the percent fees and the tax. */
export function calculateNetFraction({ fees, tax }: SaleTerms): Exact {
  const fee = percent(exact(fees.marketplacePct).plus(fees.acquiringPct));
  const rate = percent(tax.pct);
  switch (tax.kind) {
    case 'share':
      return ONE.minus(fee).minus(rate);
    case 'included':
      return ONE.over(ONE.plus(rate)).minus(fee);
    case 'added':
      return ONE.minus(fee.times(ONE.plus(rate)));
  }
}

/** Returns null if `value` is null, or if `mode` requires `cost` and it is null. */
export function calculateListUnitPrice(
  { mode, value }: Pricing,
  cost: Exact | null,
  terms: SaleTerms,
): Exact | null {
  if (value === null) {
    return null;
  }
  if (mode === 'manual') {
    return exact(value).round(terms.places);
  }
  const listSubtotal =
    mode === 'markup'
      ? cost?.times(ONE.plus(percent(value)))
      : cost?.plus(value).plus(calculateFixedFees(terms)).over(calculateNetFraction(terms));
  return listSubtotal?.over(terms.quantity).round(terms.places) ?? null;
}

/** Applies the discount, tax and fees of `terms` to `listUnitPrice`. */
export function calculatePrice(listUnitPrice: Exact, cost: Exact | null, terms: SaleTerms): Price {
  const decimalPlaces = terms.places;
  const rate = percent(terms.tax.pct);
  const unitPrice = listUnitPrice.times(ONE.minus(percent(terms.discountPct))).round(decimalPlaces);
  const subtotal = unitPrice.times(terms.quantity);
  const taxFraction = terms.tax.kind === 'included' ? rate.over(ONE.plus(rate)) : rate;
  const tax = subtotal.times(taxFraction).round(decimalPlaces);
  const total = terms.tax.kind === 'added' ? subtotal.plus(tax) : subtotal;
  const fees = sum([
    calculatePercentFee(total, terms.fees.marketplacePct, decimalPlaces),
    calculatePercentFee(total, terms.fees.acquiringPct, decimalPlaces),
    calculateFixedFees(terms),
  ]);
  const profit = cost === null ? null : total.minus(tax).minus(fees).minus(cost);
  return { listUnitPrice, unitPrice, subtotal, tax, fees, total, profit };
}

/** Applies the tax and fees of `terms` to `unitPrice`, ignoring `terms.discountPct`. */
export function calculateUndiscountedPrice(
  unitPrice: Exact,
  cost: Exact | null,
  terms: SaleTerms,
): Price {
  return calculatePrice(unitPrice, cost, { ...terms, discountPct: 0 });
}
