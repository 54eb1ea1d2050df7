import { z } from 'zod';
import { amount, day, id, instant, money, name, note } from './field';
import { logoFields, settingsFields } from './workshopFields';

export const DOCUMENT_TYPES = ['quote', 'invoice', 'deliveryNote'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

const MAX_DOCUMENT_LINES = 500;

const partySchema = z.strictObject({
  name,
  legalName: name,
  taxId: name,
  address: note,
  bank: note,
});

const quoteLineSchema = z.strictObject({
  name,
  quantity: z.int().min(1),
  /** Null if the order line has no price. */
  price: z
    .strictObject({
      listUnitPrice: amount,
      discountPct: amount,
      unitPrice: amount,
      subtotal: amount,
    })
    .nullable(),
});

/** The amounts of an order that its client may see: no cost, fee or profit. */
const quoteSchema = z.strictObject({
  currency: settingsFields.currency.schema,
  lines: z.array(quoteLineSchema).max(MAX_DOCUMENT_LINES),
  /** Null if any line has no price. */
  totals: z
    .strictObject({
      subtotal: amount,
      taxes: z
        .array(z.strictObject({ kind: z.enum(['included', 'added']), pct: amount, amount }))
        .max(MAX_DOCUMENT_LINES),
      total: amount,
    })
    .nullable(),
});

/** A snapshot of every value on the document, so later edits to other records cannot alter it. */
const contentSchema = z.strictObject({
  /** The BCP 47 tag that formats its numbers and dates. */
  localeTag: z.string().regex(/^[A-Za-z0-9-]{2,64}$/),
  orderNumber: z.int().min(1),
  deadline: day.nullable(),
  seller: partySchema,
  buyer: partySchema.nullable(),
  quote: quoteSchema,
  /** The settled part of an invoice's total. Null if there is none, and on other documents. */
  paid: amount.nullable(),
  footer: note,
  /** The id of a `documentLogo` record. */
  logoId: id.nullable(),
  hasBrandLine: z.boolean(),
});

export const documentFields = {
  orderId: money(id),
  type: money(z.enum(DOCUMENT_TYPES)),
  number: money(name),
  issuedAt: money(instant),
  /** The issuer's calendar day, so the printed date is the same in every time zone. */
  issuedOn: money(day),
  content: money(contentSchema),
};

/** An immutable copy of the workshop logo, shared by all documents issued with it. */
export const documentLogoFields = {
  dataUri: money(logoFields.dataUri.schema.unwrap()),
};

export type Party = z.infer<typeof partySchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type DocumentContent = z.infer<typeof contentSchema>;
