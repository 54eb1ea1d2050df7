import { exact, sum, sumIfKnown, ZERO, type Exact } from '../numbers/exact';
import type { Job, Pricing, QuotedCost, QuotedPrice, Source } from '../records/calculationFields';
import type { Records } from '../records/records';
import { isSaleExtra } from '../stock/jobDemand';
import type { Cost } from './cost';
import { buildClientPatch, type CalculationPatch } from './edits';
import type { Price, SaleTerms } from './price';
import { buildPriceInput } from './priceInput';
import { priceJob } from './priceJob';
import { isCostMissing } from './quote';

const serializeAmount = (value: Exact | null) => value?.toDecimal() ?? null;

function sumExtraCosts(extras: Cost['working']['extras']): Exact {
  return sum(extras.map(line => line.cost ?? ZERO));
}

function freezeCost(cost: Cost): QuotedCost {
  const { extras, machines } = cost.working;
  const typedExtras = extras.filter(line => !line.taking);
  return {
    material: serializeAmount(cost.material),
    electricity: cost.electricity.toDecimal(),
    wear: cost.wear.toDecimal(),
    failures: serializeAmount(cost.failures),
    labor: cost.labor.toDecimal(),
    stockExtras: serializeAmount(sumIfKnown(extras.map(line => (line.taking ? line.cost : ZERO)))),
    otherExtras: sumExtraCosts(typedExtras).toDecimal(),
    saleExtras: sumExtraCosts(typedExtras.filter(isSaleExtra)).toDecimal(),
    total: serializeAmount(cost.total),
    wearByMachine: machines.map(line => (line.wear ?? ZERO).toDecimal()),
    omitted: cost.omitted,
  };
}

export function freezePrice(price: Price, terms: SaleTerms): QuotedPrice {
  return {
    listUnitPrice: price.listUnitPrice.toDecimal(),
    discountPct: exact(terms.discountPct).toDecimal(),
    unitPrice: price.unitPrice.toDecimal(),
    subtotal: price.subtotal.toDecimal(),
    tax: price.tax.toDecimal(),
    fees: price.fees.toDecimal(),
    total: price.total.toDecimal(),
    taxTerms: terms.tax,
    feeTerms: terms.fees,
  };
}

interface Unpriced {
  job: Job;
  source: Source | null;
  soldFromStock?: boolean;
}

/** Replaces the pricing of a deleted calculation: the default markup would be a wrong price. */
export const UNSET_PRICING: Pricing = { mode: 'manual', value: null };

/** Returns the terms of `source` as they are after selecting `clientId` in the calculator. */
export function buildLineTerms(
  records: Records,
  source: Source | null,
  clientId: string | null,
): CalculationPatch {
  if (!source) {
    return { clientId };
  }
  const calculation = records.get(source.kind, source.id);
  if (!calculation) {
    return { clientId, pricing: UNSET_PRICING };
  }
  if (calculation.clientId === clientId) {
    return calculation;
  }
  return { ...calculation, ...buildClientPatch(records, clientId) };
}

/**
 * Derives the money of an order line or production run from its plain fields. It runs on the
 * device with "See money", and on the server without.
 */
export function freezeMoney(
  records: Records,
  { job, source, soldFromStock }: Unpriced,
  clientId: string | null,
): { cost: QuotedCost; price: QuotedPrice | null } {
  const terms = buildLineTerms(records, source, clientId);
  // Finished goods need no failure allowance.
  const input = buildPriceInput(
    records,
    job,
    soldFromStock ? { ...terms, failurePct: '0' } : terms,
  );
  const { cost, price } = priceJob(input);
  const dependsOnMissingCost = input.pricing.mode !== 'manual' && isCostMissing(cost);
  if (!price || dependsOnMissingCost) {
    return { cost: freezeCost(cost), price: null };
  }
  return { cost: freezeCost(cost), price: freezePrice(price, input) };
}
