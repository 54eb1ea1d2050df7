import { getBranding } from '../branding/branding';
import { dayOf } from '../days';
import { compareByCreation } from '../orders/lines';
import { getOrder } from '../orders/status';
import { calculateOrderTotals } from '../orders/totals';
import { create, type Action, type Change } from '../records/change';
import {
  documentFields,
  type DocumentContent,
  type DocumentType,
  type Party,
} from '../records/documentFields';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { settingsOf } from '../records/settings';
import type { BillingDetails } from '../records/workshopFields';
import { Refusal } from '../refusal';
import { listSoldLines } from '../stock/productionRuns';
import { buildOrderQuote } from './quote';

export interface DocumentRequest {
  orderId: string;
  type: DocumentType;
  localeTag: string;
  hasBrandLine: boolean;
}

const NUMBER_PREFIXES: Record<DocumentType, string> = {
  quote: 'Q',
  invoice: 'INV',
  deliveryNote: 'DN',
};
const SERIES_LENGTH = 5;
const SEQUENCE_DIGITS = 4;

/** Replaces O and I, which read as 0 and 1, with letters that a base-32 `deviceId` never has. */
function getSeries(deviceId: string): string {
  return deviceId.slice(0, SERIES_LENGTH).toUpperCase().replace(/O/g, 'X').replace(/I/g, 'Y');
}

/** Each device numbers its own series, so devices that are offline need no coordination. */
function getNextDocumentNumber(records: Records, type: DocumentType, deviceId: string): string {
  const prefix = `${NUMBER_PREFIXES[type]}-${getSeries(deviceId)}-`;
  const lastSequence = records
    .where('document', 'type', type)
    .filter(({ number }) => number.startsWith(prefix))
    .reduce((max, { number }) => Math.max(max, Number(number.slice(prefix.length))), 0);
  return prefix + String(lastSequence + 1).padStart(SEQUENCE_DIGITS, '0');
}

function buildParty(details: BillingDetails & { name: string }): Party {
  const { name, legalName = '', taxId = '', address = '', bank = '' } = details;
  return { name, legalName, taxId, address, bank };
}

function calculatePaidAmount(records: Records, orderId: string): string | null {
  const { received, refunded, credited } = calculateOrderTotals(records, orderId);
  const paid = received.minus(refunded).plus(credited);
  return paid.isPositive() ? paid.toDecimal() : null;
}

function buildContent(
  records: Records,
  { orderId, type, localeTag, hasBrandLine }: DocumentRequest,
  logoId: string | null,
): DocumentContent {
  const order = getOrder(records, orderId);
  const settings = settingsOf(records);
  const client = records.get('client', order.clientId);
  return {
    localeTag,
    orderNumber: order.number,
    deadline: type === 'quote' ? order.deadline : null,
    seller: buildParty(settings),
    buyer: client ? buildParty(client) : null,
    quote: buildOrderQuote(records, orderId),
    paid: type === 'invoice' ? calculatePaidAmount(records, orderId) : null,
    footer: settings.footer ?? '',
    logoId,
    hasBrandLine,
  };
}

/** Firestore does not keep key order, and parsing restores the schema's. */
function serializeContent(content: DocumentContent): string {
  return JSON.stringify(documentFields.content.schema.safeParse(content).data ?? content);
}

export function getDocumentLogo(records: Records, issued: Row<'document'>): string | null {
  return records.get('documentLogo', issued.content.logoId)?.dataUri ?? null;
}

/** Returns the documents of `orderId`, newest first. */
export function listDocuments(records: Records, orderId: string): Row<'document'>[] {
  return [...records.where('document', 'orderId', orderId)].sort(compareByCreation).reverse();
}

/** Returns the newest document of the requested type if issuing again would only repeat it. */
export function findCurrentDocument(
  records: Records,
  request: DocumentRequest,
): Row<'document'> | undefined {
  const latest = listDocuments(records, request.orderId).find(({ type }) => type === request.type);
  if (!latest || getDocumentLogo(records, latest) !== getBranding(records).logoDataUri) {
    return undefined;
  }
  const { localeTag, logoId } = latest.content;
  const currentContent = buildContent(records, { ...request, localeTag }, logoId);
  return serializeContent(currentContent) === serializeContent(latest.content) ? latest : undefined;
}

/** Throws a `Refusal` if the order cannot have a new document of the requested type. */
export function assertCanIssue(records: Records, { orderId, type }: DocumentRequest): void {
  const lines = listSoldLines(records, orderId);
  if (getOrder(records, orderId).status === 'cancelled') {
    throw new Refusal('documents:errors.cancelled');
  }
  if (lines.length === 0) {
    throw new Refusal('documents:errors.noLines');
  }
  if (type !== 'deliveryNote' && lines.some(line => !line.price)) {
    throw new Refusal('documents:errors.unpriced');
  }
}

export function issueDocument(documentId: string, request: DocumentRequest): Action {
  return ({ records, deviceId, now, newId }) => {
    assertCanIssue(records, request);
    const changes: Change[] = [];
    const dataUri = getBranding(records).logoDataUri;
    let logoId = records.all('documentLogo').find(logo => logo.dataUri === dataUri)?.id ?? null;
    if (dataUri !== null && logoId === null) {
      logoId = newId();
      changes.push(create('documentLogo', logoId, { dataUri }));
    }
    changes.push(
      create('document', documentId, {
        orderId: request.orderId,
        type: request.type,
        number: getNextDocumentNumber(records, request.type, deviceId),
        issuedAt: now,
        issuedOn: dayOf(now),
        content: buildContent(records, request, logoId),
      }),
    );
    return changes;
  };
}
