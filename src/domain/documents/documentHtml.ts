import type { DocumentContent, Party, Quote, QuoteLine } from '../records/documentFields';
import type { Fields } from '../records/kinds';
import { DOCUMENT_STYLES } from './documentStyles';
import { createFormatter, type Formatter, type Translate } from './formatter';
import { html, type Html } from './html';
import { getLineName, renderDiscount, renderTotals } from './quoteHtml';

type IssuedDocument = Fields<'document'>;

function renderParagraph(text: string): Html | null {
  return text.trim() === '' ? null : html`<p>${text}</p>`;
}

function renderParty(heading: string, party: Party | null, { translate }: Formatter): Html {
  if (!party || Object.values(party).every(value => value === '')) {
    return html`<section></section>`;
  }
  const name = party.legalName === '' ? party.name : party.legalName;
  const taxId = party.taxId === '' ? '' : translate('taxId', { taxId: party.taxId });
  return html`<section>
    <h2>${heading}</h2>
    <strong>${name}</strong>
    ${[party.address, taxId, party.bank].map(renderParagraph)}
  </section>`;
}

function renderDetail(label: string, value: string): Html {
  return html`<h2>${label}</h2>
    ${renderParagraph(value)}`;
}

function renderDetails({ issuedOn, content }: IssuedDocument, formatter: Formatter): Html {
  const { translate, formatDay } = formatter;
  const details = [
    renderDetail(translate('date'), formatDay(issuedOn)),
    renderDetail(translate('order'), translate('orderNumber', { number: content.orderNumber })),
  ];
  if (content.deadline !== null) {
    details.push(renderDetail(translate('deadline'), formatDay(content.deadline)));
  }
  return html`<section class="details">${details}</section>`;
}

function renderPriceCells(line: QuoteLine, formatter: Formatter): Html | null {
  if (!line.price) {
    return null;
  }
  const { formatAmount } = formatter;
  return html`<td class="figure">
      ${formatAmount(line.price.unitPrice)} ${renderDiscount(line, formatter)}
    </td>
    <td class="figure">${formatAmount(line.price.subtotal)}</td>`;
}

function renderLines({ lines }: Quote, hasPrices: boolean, formatter: Formatter): Html {
  const { translate, formatNumber } = formatter;
  const figureColumns = hasPrices ? ['quantity', 'unitPrice', 'amount'] : ['quantity'];
  const rows = lines.map(
    (line, index) =>
      html`<tr>
        <td class="index">${index + 1}</td>
        <td>${getLineName(line, formatter)}</td>
        <td class="figure">${formatNumber(line.quantity)}</td>
        ${hasPrices ? renderPriceCells(line, formatter) : null}
      </tr>`,
  );
  return html`<table class="lines">
    <thead>
      <tr>
        <th class="index">${translate('index')}</th>
        <th>${translate('item')}</th>
        ${figureColumns.map(column => html`<th class="figure">${translate(column)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderSignatures({ translate }: Formatter): Html {
  const signatures = ['deliveredBy', 'receivedBy'].map(
    key => html`<small class="signature">${translate(key)}</small>`,
  );
  return html`<div class="columns">${signatures}</div>`;
}

function renderFooter({ footer, hasBrandLine }: DocumentContent, { translate }: Formatter): Html {
  const brandLine = hasBrandLine ? html`<small>${translate('brandLine')}</small>` : null;
  return html`<footer>${renderParagraph(footer)} ${brandLine}</footer>`;
}

/** The one template for quotes, invoices and delivery notes. */
export function buildDocumentHtml(
  issued: IssuedDocument,
  logoDataUri: string | null,
  translate: Translate,
): string {
  const { type, number, content } = issued;
  const formatter = createFormatter(content.localeTag, content.quote.currency, translate);
  const title = translate(`title.${type}`);
  const hasPrices = type !== 'deliveryNote';
  const logo = logoDataUri === null ? null : html`<img src="${logoDataUri}" alt="" />`;
  const closing = hasPrices
    ? renderTotals(content.quote, content.paid, formatter)
    : renderSignatures(formatter);
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title} ${number}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <div class="brand">${logo} ${content.seller.name}</div>
          <div class="title">
            <h1>${title}</h1>
            ${renderParagraph(number)}
          </div>
        </header>
        <div class="columns">
          ${renderParty(translate('seller'), content.seller, formatter)}
          ${renderParty(translate(`buyer.${type}`), content.buyer, formatter)}
          ${renderDetails(issued, formatter)}
        </div>
        ${renderLines(content.quote, hasPrices, formatter)} ${closing}
        ${renderFooter(content, formatter)}
      </body>
    </html>`.markup;
}
