import { createFormatter, type Formatter } from '@/domain/documents/formatter';
import { html, type Html } from '@/domain/documents/html';
import { getLineName, renderDiscount, renderTotals } from '@/domain/documents/quoteHtml';
import type { ClientOrder } from '@/domain/orders/clientLink';
import type { Quote, QuoteLine } from '@/domain/records/documentFields';
import type { OrderStatus } from '@/domain/records/orderFields';
import { t, translateTemplate } from './translate';

export interface Page {
  title: string;
  body: Html;
}

// Importing ORDER_STATUSES would add the record schemas and zod to this page.
const PROGRESS_STEPS: Record<OrderStatus, number> = {
  cancelled: 0,
  new: 1,
  quoted: 2,
  inProgress: 3,
  printing: 4,
  ready: 5,
  delivered: 6,
};

function renderStatus(status: OrderStatus): Html {
  const steps = Array.from({ length: PROGRESS_STEPS.delivered }, (_, index) =>
    index < PROGRESS_STEPS[status] ? html`<span class="reached"></span>` : html`<span></span>`,
  );
  return html`<section>
    <h2>${t('clientPage.status')}</h2>
    <p class="status">${t(`orders:status.${status}`)}</p>
    <div class="progress" aria-hidden="true">${steps}</div>
  </section>`;
}

function renderLine(line: QuoteLine, formatter: Formatter): Html {
  const { formatAmount, formatNumber } = formatter;
  const quantity = formatNumber(line.quantity);
  const quantityText = line.price
    ? t('orders:lines.quantityAtPrice', { quantity, price: formatAmount(line.price.unitPrice) })
    : t('clientPage.unpricedQuantity', { quantity });
  return html`<li>
    <div>
      ${getLineName(line, formatter)}
      <small>${quantityText}</small>
      ${renderDiscount(line, formatter)}
    </div>
    <strong>${line.price ? formatAmount(line.price.subtotal) : t('clientPage.noPrice')}</strong>
  </li>`;
}

function renderQuote(quote: Quote): Html {
  if (quote.lines.length === 0) {
    return html`<p>${t('clientPage.noLines')}</p>`;
  }
  const localeTag = new Intl.NumberFormat().resolvedOptions().locale;
  const formatter = createFormatter(localeTag, quote.currency, translateTemplate);
  const lines = quote.lines.map(line => renderLine(line, formatter));
  return html`<ul>
      ${lines}
    </ul>
    ${renderTotals(quote, null, formatter)}`;
}

export function buildOrderPage({ number, status, quote }: ClientOrder): Page {
  const title = t('orders:titleWithNumber', { number });
  const body = html`<h1>${title}</h1>
    ${renderStatus(status)}
    <section>
      <h2>${t('clientPage.quote')}</h2>
      ${renderQuote(quote)}
    </section>`;
  return { title, body };
}

export function buildMessagePage(state: 'loading' | 'notFound' | 'failed'): Page {
  const title = t(`clientPage.${state}.title`);
  const body = html`<div class="message">
    <h1>${title}</h1>
    <p>${t(`clientPage.${state}.message`)}</p>
  </div>`;
  return { title, body };
}
