import { exact, sum, type Decimal } from '../numbers/exact';
import { compareByCreation } from '../orders/lines';
import type { QuotedPrice } from '../records/calculationFields';
import type { Quote, QuoteLine } from '../records/documentFields';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { settingsOf } from '../records/settings';
import { listSoldLines } from '../stock/productionRuns';
import type { QuoteTotals } from './totalRows';

type QuoteTax = QuoteTotals['taxes'][number];

function sumAmounts(amounts: readonly Decimal[]): Decimal {
  return sum(amounts).toDecimal();
}

function buildQuoteLine({ name, job, price }: Row<'orderLine'>): QuoteLine {
  if (!price) {
    return { name, quantity: job.quantity, price: null };
  }
  const { listUnitPrice, discountPct, unitPrice, subtotal } = price;
  return {
    name,
    quantity: job.quantity,
    price: { listUnitPrice, discountPct, unitPrice, subtotal },
  };
}

/** Sums tax per kind and rate. Tax of kind `share` is the workshop's own expense and is omitted. */
function groupTaxes(prices: readonly QuotedPrice[]): QuoteTax[] {
  const taxes = new Map<string, QuoteTax>();
  for (const { taxTerms, tax } of prices) {
    const pct = exact(taxTerms.pct).toDecimal();
    if (taxTerms.kind === 'share' || pct === '0') {
      continue;
    }
    const key = `${taxTerms.kind} ${pct}`;
    const amount = sumAmounts([taxes.get(key)?.amount ?? '0', tax]);
    taxes.set(key, { kind: taxTerms.kind, pct, amount });
  }
  return [...taxes.values()];
}

function buildQuoteTotals(lines: readonly Row<'orderLine'>[]): QuoteTotals | null {
  const prices = lines.flatMap(line => line.price ?? []);
  if (prices.length < lines.length) {
    return null;
  }
  return {
    subtotal: sumAmounts(prices.map(price => price.subtotal)),
    taxes: groupTaxes(prices),
    total: sumAmounts(prices.map(price => price.total)),
  };
}

/** The allow-list of amounts for documents and the client page. */
export function buildOrderQuote(records: Records, orderId: string): Quote {
  const lines = listSoldLines(records, orderId).sort(compareByCreation);
  return {
    currency: settingsOf(records).currency,
    lines: lines.map(buildQuoteLine),
    totals: buildQuoteTotals(lines),
  };
}
