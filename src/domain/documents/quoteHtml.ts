import type { Decimal } from '../numbers/exact';
import type { Quote, QuoteLine } from '../records/documentFields';
import type { Formatter } from './formatter';
import { html, type Html } from './html';
import { listTotalRows, type TotalRow } from './totalRows';

export function getLineName({ name }: QuoteLine, { translate }: Formatter): string {
  return name === '' ? translate('untitledLine') : name;
}

/** Returns the struck list price and the discount, or null if `line` has no discount. */
export function renderDiscount({ price }: QuoteLine, formatter: Formatter): Html | null {
  if (!price || price.listUnitPrice === price.unitPrice) {
    return null;
  }
  const { translate, formatAmount, formatNumber } = formatter;
  const discount = translate('discount', { percent: formatNumber(price.discountPct) });
  return html`<small><s>${formatAmount(price.listUnitPrice)}</s> ${discount}</small>`;
}

function renderTotalRow({ labelKey, pct, amount, isTotal }: TotalRow, formatter: Formatter): Html {
  const { translate, formatAmount, formatNumber } = formatter;
  return html`<tr class="${isTotal ? 'total' : 'detail'}">
    <th scope="row">${translate(labelKey, { percent: formatNumber(pct ?? 0) })}</th>
    <td>${formatAmount(amount)}</td>
  </tr>`;
}

/** Returns null if a line of `quote` has no price. */
export function renderTotals(
  quote: Quote,
  paid: Decimal | null,
  formatter: Formatter,
): Html | null {
  if (!quote.totals) {
    return null;
  }
  const rows = listTotalRows(quote.totals, paid).map(row => renderTotalRow(row, formatter));
  return html`<table class="totals">
    ${rows}
  </table>`;
}
