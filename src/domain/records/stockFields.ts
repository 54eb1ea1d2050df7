import { z } from 'zod';
import { RULES } from '../numbers/rules';
import { frozenFields, UNITS } from './calculationFields';
import { decimal, hexColor, id, instant, keyed, money, name, note, plain } from './field';

export const ITEM_CATEGORIES = [
  'filament',
  'resin',
  'packaging',
  'consumable',
  'finished',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

const qty = decimal(RULES.g);

export const itemFields = {
  category: plain(z.enum(ITEM_CATEGORIES)),
  name: plain(name),
  unit: plain(z.enum(UNITS)),
  /** "PLA", "PETG" and so on; empty for what is not a material. */
  type: plain(name),
  brand: plain(name),
  color: plain(hexColor.nullable()),
  density: plain(decimal(RULES.density).nullable()),
  emptySpoolGrams: plain(qty.nullable()),
  minQty: plain(qty.nullable()),
  shelf: plain(name),
  archived: plain(z.boolean()),
};

export const entryFields = {
  itemId: plain(id),
  type: plain(z.enum(['receipt', 'use', 'waste', 'count'])),
  /** For a count, the quantity found. */
  qty: plain(qty),
  at: plain(instant),
  voided: plain(z.boolean()),
  note: plain(note.optional()),
  /** The part of a received spool that was gone before it entered the ledger. */
  usedBefore: plain(qty.optional()),
  /** The number of equal spools, bottles or packs in a receipt. */
  packCount: plain(z.int().min(1).max(RULES.count.max).optional()),
  /** Set on the waste of a failed print: how far the print got. */
  failedAtPct: plain(decimal(RULES.share).optional()),
  orderId: plain(id.optional()),
  lineId: plain(id.optional()),
  /** Set on an order's deduction: its original `qty`, which corrections leave unchanged. */
  plannedQty: plain(qty.optional()),
  /** Set on an order's deduction: the demand of its line at a quantity of 1. */
  pieceQty: plain(qty.optional()),
  /** Set on a deduction that was undone before its order was ready. */
  deductWhenReady: plain(z.boolean().optional()),
  productionId: plain(id.optional()),
  /** What a receipt cost in all; null when nobody has entered its price. */
  paid: money(decimal(RULES.money).nullable()),
  shipping: money(decimal(RULES.money).nullable()),
};

export const modelFields = {
  name: plain(name),
  /** The finished good that "To stock" receives. */
  itemId: plain(id),
  templateId: plain(id.nullable()),
  /** Keyed by item id: how much of it one piece takes. */
  component: keyed(plain(qty)),
  archived: plain(z.boolean()),
};

/** One "To stock": its uses and its receipt carry this record's id. */
export const productionFields = {
  ...frozenFields,
  itemId: plain(id),
  /** Set when an order line went to stock, whose uses this run shares. */
  lineId: plain(id.nullable()),
};

/** An NFC tag or another program's label that opens an item. */
export const labelFields = {
  code: plain(name),
  itemId: plain(id.nullable()),
};

/** A national goods-marking code, on a finished good or a sale. */
export const markingFields = {
  gtin: plain(z.string().regex(/^\d{14}$/)),
  serial: plain(z.string().max(20)),
  raw: plain(z.string().max(300)),
  itemId: plain(id.nullable()),
  orderId: plain(id.nullable()),
};
