import { exact, ONE, percent, ZERO, type Exact } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import {
  calculateFixedFees,
  calculateNetFraction,
  calculateUndiscountedPrice,
  type SaleTerms,
} from './price';
import type { PriceInput } from './priceJob';

// The tax and the two percent fees are each rounded by at most half a minor unit.
const MAX_ROUNDING_ERROR_UNITS = exact('1.5');
// The search takes at most 3 / net fraction steps, so it is exact for a fraction of 0.1% or more.
const MAX_SEARCH_STEPS = 3001;

/** Returns the profit that the pricing mode asks for, or null in manual mode. */
export function calculateRequestedProfit(input: PriceInput, cost: Exact): Exact | null {
  const { mode, value } = input.pricing;
  if (mode === 'manual' || value === null) {
    return null;
  }
  const profit = mode === 'markup' ? cost.times(percent(value)) : exact(value);
  return profit.round(input.places);
}

function roundUp(value: Exact, step: Exact): Exact {
  return value.isPositive() ? value.over(step).ceil().times(step) : ZERO;
}

/** Rounding makes profit non-monotonic in price, so this scans up from a lower bound. */
function findMinimumUnitPrice(
  profit: Exact,
  cost: Exact,
  terms: SaleTerms,
  minorUnit: Exact,
): Exact {
  const netRevenue = cost.plus(profit).plus(calculateFixedFees(terms));
  const netPerUnitPrice = calculateNetFraction(terms).times(terms.quantity);
  const maxError = minorUnit.times(MAX_ROUNDING_ERROR_UNITS);
  const lowerBound = roundUp(netRevenue.minus(maxError).over(netPerUnitPrice), minorUnit);
  const upperBound = roundUp(netRevenue.plus(maxError).over(netPerUnitPrice), minorUnit);
  for (let step = 0; step < MAX_SEARCH_STEPS; step += 1) {
    const unitPrice = lowerBound.plus(minorUnit.times(step));
    const actualProfit = calculateUndiscountedPrice(unitPrice, cost, terms).profit;
    if (actualProfit && actualProfit.compare(profit) >= 0) {
      return unitPrice;
    }
  }
  return upperBound;
}

/**
 * Returns the smallest list price of one piece that earns `profit` after the discount, fees and
 * tax of `terms`, or null if no valid price does.
 */
export function findMinimumListPrice(profit: Exact, cost: Exact, terms: SaleTerms): Exact | null {
  const paidFraction = ONE.minus(percent(terms.discountPct));
  if (!paidFraction.isPositive() || !calculateNetFraction(terms).isPositive()) {
    return null;
  }
  const minorUnit = ONE.over(10 ** terms.places);
  const unitPrice = findMinimumUnitPrice(profit, cost, terms, minorUnit);
  // A discounted price rounds half up, so it may be half a minor unit below `unitPrice`.
  const listPrice = roundUp(unitPrice.minus(minorUnit.over(2)).over(paidFraction), minorUnit);
  return listPrice.compare(RULES.money.max) > 0 ? null : listPrice;
}
