import type { Pricing } from '../records/calculationFields';
import { calculateCost, type Cost, type CostInput } from './cost';
import {
  calculateNetFraction,
  calculateListUnitPrice,
  calculatePrice,
  type Price,
  type SaleTerms,
} from './price';

export interface PriceInput extends CostInput, SaleTerms {
  pricing: Pricing;
}

/** Why there is no price. */
export type PriceProblem = 'nothingKept' | 'noValue' | 'unknownCost';

type PricedJob = { cost: Cost } & (
  { price: Price; problem: null } | { price: null; problem: PriceProblem }
);

/** The one function that prices a job, for every screen, document and the server. */
export function priceJob(input: PriceInput): PricedJob {
  const cost = calculateCost(input);
  if (!calculateNetFraction(input).isPositive()) {
    return { cost, price: null, problem: 'nothingKept' };
  }
  const listUnitPrice = calculateListUnitPrice(input.pricing, cost.total, input);
  if (!listUnitPrice) {
    const problem = input.pricing.value === null ? 'noValue' : 'unknownCost';
    return { cost, price: null, problem };
  }
  return { cost, price: calculatePrice(listUnitPrice, cost.total, input), problem: null };
}
