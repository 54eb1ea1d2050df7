import { exact, percent, ZERO, type Exact } from '../numbers/exact';
import { calculateUndiscountedPrice, type Price, type SaleTerms } from './price';
import { findMinimumListPrice } from './profit';

const DEFAULT_MIN_PCT = 50;
const DEFAULT_MAX_PCT = 150;
const LIMIT_PCT = 1000;
const BREAK_EVEN_PADDING_PCT = 20;

/** Percentages are of the list price. */
export interface WhatIfRange {
  minPct: number;
  maxPct: number;
  currentPct: number;
  /** The smallest price without a loss; null if there is none. */
  breakEvenPrice: Price | null;
  /** Null if the break-even price lies outside the range. */
  breakEvenPct: number | null;
}

/** Returns a range that holds the current and the break-even price. `listUnitPrice` must be > 0. */
export function calculateWhatIfRange(
  listUnitPrice: Exact,
  cost: Exact,
  terms: SaleTerms,
): WhatIfRange {
  const currentPct = exact(100).minus(terms.discountPct).toNumber();
  const breakEvenUnitPrice = findMinimumListPrice(ZERO, cost, { ...terms, discountPct: 0 });
  const breakEvenPct = breakEvenUnitPrice?.times(100).over(listUnitPrice).toNumber() ?? Infinity;
  const lowestPct = Math.min(DEFAULT_MIN_PCT, currentPct, breakEvenPct - BREAK_EVEN_PADDING_PCT);
  const highestPct = Math.max(DEFAULT_MAX_PCT, breakEvenPct + BREAK_EVEN_PADDING_PCT);
  return {
    minPct: Math.max(0, Math.floor(lowestPct)),
    maxPct: Math.min(LIMIT_PCT, Math.ceil(highestPct)),
    currentPct,
    breakEvenPrice: breakEvenUnitPrice
      ? calculateUndiscountedPrice(breakEvenUnitPrice, cost, terms)
      : null,
    breakEvenPct: breakEvenPct <= LIMIT_PCT ? breakEvenPct : null,
  };
}

/** Prices the job at `pricePct` percent of `listUnitPrice`, in place of its discount. */
export function calculateWhatIfPrice(
  listUnitPrice: Exact,
  pricePct: number,
  cost: Exact,
  terms: SaleTerms,
): Price {
  const unitPrice = listUnitPrice.times(percent(pricePct)).round(terms.places);
  return calculateUndiscountedPrice(unitPrice, cost, terms);
}
