import type { Job } from '../records/calculationFields';
import type { Records } from '../records/records';
import { jobOf, type Calculation } from './calculation';
import type { Cost } from './cost';
import { findGaps, type Gap } from './gaps';
import type { Price } from './price';
import { buildPriceInput } from './priceInput';
import { priceJob, type PriceInput, type PriceProblem } from './priceJob';

export const COST_LINES = [
  'material',
  'electricity',
  'wear',
  'failures',
  'labor',
  'extras',
] as const;
export type CostLine = (typeof COST_LINES)[number];

/** A calculation priced against the current records. */
export interface Quote {
  job: Job;
  input: PriceInput;
  cost: Cost;
  gaps: Gap[];
  /** Null if there is a `problem`, or without "See money". */
  price: Price | null;
  /** The reason why no order can be created. */
  problem: PriceProblem | 'emptyJob' | 'missingCost' | null;
}

const GAP_TYPES_BY_LINE: Record<CostLine, readonly Gap['type'][]> = {
  material: ['material', 'unmatchedMaterial', 'materialQty'],
  electricity: ['printer', 'time', 'machineLine', 'tariff'],
  wear: ['printer', 'time', 'machineLine', 'purchaseCost'],
  failures: [],
  labor: ['laborRate'],
  extras: ['extraLine'],
};

/** Returns the `gaps` that exclude a part of `line` from the cost. */
export function filterLineGaps(gaps: readonly Gap[], line: CostLine): Gap[] {
  return gaps.filter(gap => GAP_TYPES_BY_LINE[line].includes(gap.type));
}

export function listIncompleteLines(gaps: readonly Gap[]): CostLine[] {
  return COST_LINES.filter(line => filterLineGaps(gaps, line).length > 0);
}

export function isEmptyJob({ materials, machines, labor, extras }: Job): boolean {
  return [materials, machines, labor, extras].every(lines => lines.length === 0);
}

/** True if `cost` is 0 only because inputs are missing, so that no price can be based on it. */
export function isCostMissing({ total, omitted, working }: Cost): boolean {
  const isIncomplete =
    omitted.length > 0 || working.materials.length === 0 || working.machines.length === 0;
  return isIncomplete && total !== null && total.isZero();
}

export function buildQuote(
  records: Records,
  calculation: Calculation,
  canSeeMoney: boolean,
): Quote {
  const job = jobOf(records, calculation);
  const input = buildPriceInput(records, job, calculation);
  const { cost, price, problem } = priceJob(input);
  const gaps = findGaps(records, calculation, { job, cost }, canSeeMoney);
  const quote = { job, input, cost, gaps, price, problem };
  if (!canSeeMoney) {
    return { ...quote, price: null, problem: isEmptyJob(job) ? 'emptyJob' : null };
  }
  if (!isCostMissing(cost)) {
    return quote;
  }
  const quoteWithoutCost = { ...quote, cost: { ...cost, total: null } };
  if (!price) {
    return quoteWithoutCost;
  }
  if (input.pricing.mode === 'manual') {
    return { ...quoteWithoutCost, price: { ...price, profit: null } };
  }
  return {
    ...quoteWithoutCost,
    price: null,
    problem: isEmptyJob(job) ? 'emptyJob' : 'missingCost',
  };
}
