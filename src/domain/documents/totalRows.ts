import { exact, type Decimal } from '../numbers/exact';
import type { Quote } from '../records/documentFields';

export type QuoteTotals = NonNullable<Quote['totals']>;

export interface TotalRow {
  labelKey: 'subtotal' | 'tax.added' | 'tax.included' | 'total' | 'paid' | 'amountDue';
  amount: Decimal;
  /** The rate of a tax row. */
  pct?: Decimal;
  isTotal?: true;
}

function listTaxRows({ taxes }: QuoteTotals, kind: 'added' | 'included'): TotalRow[] {
  return taxes
    .filter(tax => tax.kind === kind)
    .map(({ pct, amount }) => ({ labelKey: `tax.${kind}`, pct, amount }));
}

/** Added tax precedes the total and included tax follows it. A non-null `paid` adds two rows. */
export function listTotalRows(totals: QuoteTotals, paid: Decimal | null): TotalRow[] {
  const rows: TotalRow[] = [];
  const addedTaxRows = listTaxRows(totals, 'added');
  if (addedTaxRows.length > 0) {
    rows.push({ labelKey: 'subtotal', amount: totals.subtotal }, ...addedTaxRows);
  }
  rows.push({ labelKey: 'total', amount: totals.total, isTotal: true });
  rows.push(...listTaxRows(totals, 'included'));
  if (paid !== null) {
    const amountDue = exact(totals.total).minus(paid).toDecimal();
    rows.push({ labelKey: 'paid', amount: paid });
    rows.push({ labelKey: 'amountDue', amount: amountDue, isTotal: true });
  }
  return rows;
}
