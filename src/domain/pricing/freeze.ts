import { exact, sum, sumIfKnown, ZERO, type Exact } from '../numbers/exact';
import type { Job, QuotedCost, QuotedPrice, Source } from '../records/calculationFields';
import type { Records } from '../records/records';
import { isSaleExtra } from '../stock/jobDemand';
import type { Cost } from './cost';
import type { Price, SaleTerms } from './price';
import { buildPriceInput } from './priceInput';
import { priceJob } from './priceJob';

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

/**
 * The money of an order line or production run, from its plain fields alone. A
 * device that sees money calls this; for any other, the server does.
 */
export function freezeMoney(
  records: Records,
  { job, source, soldFromStock }: Unpriced,
  clientId: string | null,
): { cost: QuotedCost; price: QuotedPrice | null } {
  const input = buildPriceInput(records, job, {
    ...(source && records.get(source.kind, source.id)),
    clientId,
    // What stands on the shelf can no longer fail.
    ...(soldFromStock && { failurePct: '0' }),
  });
  const { cost, price } = priceJob(input);
  return { cost: freezeCost(cost), price: price && freezePrice(price, input) };
}
