import { exact, type Decimal } from '../numbers/exact';
import type { Quote, QuoteLine } from '../records/documentFields';
import type { Formatter } from './formatter';
import { html, type Html } from './html';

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

function renderTotalRow(label: string, value: string, className: 'detail' | 'total'): Html {
  return html`<tr class="${className}">
    <th scope="row">${label}</th>
    <td>${value}</td>
  </tr>`;
}

/** A non-null `paid` adds the amount paid and the amount due. */
export function renderTotals({ totals }: Quote, paid: Decimal | null, formatter: Formatter): Html {
  const { translate, formatAmount, formatNumber } = formatter;
  if (!totals) {
    const row = renderTotalRow(translate('total'), translate('noPrice'), 'total');
    return html`<table class="totals">
      ${row}
    </table>`;
  }
  const renderTaxRows = (kind: 'added' | 'included') =>
    totals.taxes
      .filter(tax => tax.kind === kind)
      .map(tax => {
        const label = translate(`tax.${kind}`, { percent: formatNumber(tax.pct) });
        return renderTotalRow(label, formatAmount(tax.amount), 'detail');
      });

  const rows = renderTaxRows('added');
  if (rows.length > 0) {
    rows.unshift(renderTotalRow(translate('subtotal'), formatAmount(totals.subtotal), 'detail'));
  }
  rows.push(renderTotalRow(translate('total'), formatAmount(totals.total), 'total'));
  rows.push(...renderTaxRows('included'));
  if (paid !== null) {
    const amountDue = exact(totals.total).minus(paid).toDecimal();
    rows.push(renderTotalRow(translate('paid'), formatAmount(paid), 'detail'));
    rows.push(renderTotalRow(translate('amountDue'), formatAmount(amountDue), 'total'));
  }
  return html`<table class="totals">
    ${rows}
  </table>`;
}
