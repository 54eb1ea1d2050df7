import { calculatePercentage, exact, type Decimal, type Exact } from '../numbers/exact';
import type { Tax } from '../records/calculationFields';
import { runsOf, type JobSize } from './jobSize';
import type { Price } from './price';
import { priceJob, type PriceInput } from './priceJob';

const TIER_QUANTITIES = [1, 10, 50, 100];

/** Returns the profit as a percentage of the revenue net of VAT, or null if that is 0. */
export function calculateMarginPct(
  { profit, total, tax }: Price,
  taxKind: Tax['kind'],
): Exact | null {
  const revenue = taxKind === 'share' ? total : total.minus(tax);
  return calculatePercentage(profit, revenue);
}

/** Returns the printer time of the whole job, given the `plateSeconds` of one plate. */
export function calculatePrintSeconds(size: JobSize, plateSeconds: Decimal | null): Exact | null {
  return plateSeconds === null ? null : exact(plateSeconds).times(runsOf(size));
}

export function calculateProfitPerHour(price: Price, printSeconds: Exact | null): Exact | null {
  if (!price.profit || !printSeconds?.isPositive()) {
    return null;
  }
  return price.profit.times(3600).over(printSeconds);
}

/** Prices `input` at 1, 10, 50 and 100 pieces. */
export function calculateQuantityTiers(input: PriceInput) {
  return TIER_QUANTITIES.map(quantity => {
    const { cost, price } = priceJob({ ...input, quantity });
    return { quantity, price, isEstimated: cost.estimated };
  });
}
