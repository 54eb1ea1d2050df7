import { z } from 'zod';
import { RULES } from '../numbers/rules';
import { amount, decimal, id, keyed, money, name, plain } from './field';

export const TECHS = ['fdm', 'sla'] as const;
export const UNITS = ['g', 'ml', 'pcs'] as const;
export const LABOR_KINDS = ['operator', 'modeling', 'painting'] as const;
export const EXTRA_KINDS = ['consumables', 'packaging', 'delivery'] as const;
export const PER_KINDS = ['piece', 'plate', 'order'] as const;
export const TAX_KINDS = ['share', 'included', 'added'] as const;
export const PRICING_MODES = ['markup', 'targetProfit', 'manual'] as const;
const OMITTED_COSTS = ['electricity', 'wear', 'labor', 'extras'] as const;

export type Tech = (typeof TECHS)[number];
export type Unit = (typeof UNITS)[number];
export type LaborKind = (typeof LABOR_KINDS)[number];
export type ExtraKind = (typeof EXTRA_KINDS)[number];
export type OmittedCost = (typeof OMITTED_COSTS)[number];
export type Per = (typeof PER_KINDS)[number];

const MAX_LINES = 100;
const count = z.int().min(1).max(RULES.count.max);
const per = z.enum(PER_KINDS);
const qty = decimal(RULES.g);
const seconds = decimal(RULES.seconds);
const minutes = decimal(RULES.minutes);
const share = decimal(RULES.share);
const typedMoney = decimal(RULES.money);

export const taxSchema = z.strictObject({ kind: z.enum(TAX_KINDS), pct: share });

export const feesSchema = z.strictObject({
  marketplacePct: share,
  acquiringPct: share,
  feePerOrder: typedMoney,
  feePerPiece: typedMoney,
});

/** `value` is the markup percent, the job's profit, or one piece's price. */
const pricingSchema = z.strictObject({
  mode: z.enum(PRICING_MODES),
  value: typedMoney.nullable(),
});

/** The record whose money the server uses when the author cannot see any. */
const sourceSchema = z.strictObject({ kind: z.enum(['draft', 'template']), id });

/** Drafts and templates. A money field that is absent or null takes its default. */
export const calculationFields = {
  name: plain(name),
  tech: plain(z.enum(TECHS)),
  printerId: plain(id.nullable()),
  clientId: plain(id.nullable()),
  /** Print time of one plate. */
  seconds: plain(seconds.nullable()),
  quantity: plain(count),
  piecesPerPlate: plain(count),
  fullPlates: plain(z.boolean()),
  source: plain(sourceSchema.nullable()),
  material: keyed(
    plain(
      z.strictObject({
        itemId: id.nullable(),
        /** Grams or millilitres on one plate. */
        qty: qty.nullable(),
        /** Set when the amount was worked out from a mesh. */
        estimated: z.boolean().optional(),
        /** The material's name in the slicer file; set while `itemId` is null. */
        unmatchedName: name.optional(),
      }),
    ),
  ),
  machine: keyed(plain(z.strictObject({ machineId: id.nullable(), seconds: seconds.nullable() }))),
  /** Keyed by labor kind. */
  labor: keyed(plain(z.strictObject({ minutes: minutes.nullable(), per }))),
  /** Costs `qty` of a stock item, or else the `extraAmount` with the same key. */
  extra: keyed(
    plain(
      z.strictObject({
        kind: z.enum(EXTRA_KINDS),
        per,
        itemId: id.nullable(),
        qty: qty.nullable(),
      }),
    ),
  ),
  extraAmount: keyed(money(typedMoney)),
  laborRate: keyed(money(typedMoney)),
  failurePct: money(decimal(RULES.failureShare).nullable()),
  channelId: money(id.nullable()),
  marketplacePct: money(share.nullable()),
  acquiringPct: money(share.nullable()),
  feePerOrder: money(typedMoney.nullable()),
  feePerPiece: money(typedMoney.nullable()),
  tax: money(taxSchema.nullable()),
  pricing: money(pricingSchema.nullable()),
  discountPct: money(share.nullable()),
};

const stockLine = z.strictObject({ itemId: id, name, unit: z.enum(UNITS), qty });

/** What is to be made, with names as they were and no money. */
const jobSchema = z.strictObject({
  tech: z.enum(TECHS),
  quantity: count,
  piecesPerPlate: count,
  fullPlates: z.boolean(),
  materials: z.array(stockLine).max(MAX_LINES),
  /** The printer comes first. */
  machines: z.array(z.strictObject({ machineId: id, name, seconds })).max(MAX_LINES),
  labor: z.array(z.strictObject({ kind: z.enum(LABOR_KINDS), minutes, per })).max(MAX_LINES),
  extras: z
    .array(
      z.strictObject({
        key: id,
        kind: z.enum(EXTRA_KINDS),
        per,
        stock: stockLine.nullable(),
      }),
    )
    .max(MAX_LINES),
});

/** Null marks a cost that was unknown, because some stock had no price. */
const quotedCostSchema = z.strictObject({
  material: amount.nullable(),
  electricity: amount,
  wear: amount,
  failures: amount.nullable(),
  labor: amount,
  stockExtras: amount.nullable(),
  otherExtras: amount,
  /** The part of `otherExtras` that is delivery or per-order packaging. */
  saleExtras: amount.optional(),
  total: amount.nullable(),
  /** In the order of the job's machines; adds up to `wear`. */
  wearByMachine: z.array(amount).max(MAX_LINES),
  /** Lines that exclude a part because its rate or amount was not set. */
  omitted: z.array(z.enum(OMITTED_COSTS)).max(OMITTED_COSTS.length).optional(),
});

const quotedPriceSchema = z.strictObject({
  listUnitPrice: amount,
  discountPct: share,
  unitPrice: amount,
  subtotal: amount,
  tax: amount,
  fees: amount,
  total: amount,
  taxTerms: taxSchema,
  feeTerms: feesSchema,
});

/** A calculation frozen into an order line or a production run. */
export const frozenFields = {
  source: plain(sourceSchema.nullable()),
  job: plain(jobSchema),
  cost: money(quotedCostSchema),
};

export const quotedPriceField = money(quotedPriceSchema.nullable());

export type Tax = z.infer<typeof taxSchema>;
export type Fees = z.infer<typeof feesSchema>;
export type Pricing = z.infer<typeof pricingSchema>;
export type Source = z.infer<typeof sourceSchema>;
export type Job = z.infer<typeof jobSchema>;
export type QuotedCost = z.infer<typeof quotedCostSchema>;
export type QuotedPrice = z.infer<typeof quotedPriceSchema>;
