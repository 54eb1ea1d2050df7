import { z } from 'zod';
import { exact } from '../numbers/exact';
import type { NumberRule } from '../numbers/typedNumber';

/** Every field says whether it is money and whether only the server writes it. */
export interface Field<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  mark: 'plain' | 'money' | 'server' | 'serverMoney';
  keyed?: true;
}

const marked =
  <Mark extends Field['mark']>(mark: Mark) =>
  <Schema extends z.ZodType>(schema: Schema) => ({ schema, mark });

export const plain = marked('plain');
export const money = marked('money');
export const server = marked('server');
export const serverMoney = marked('serverMoney');

/**
 * A list that two people may add to at once. Each entry is stored and merged as
 * a field of its own, named `field:key`; null removes it.
 */
export function keyed<F extends Field>(field: F): F & { keyed: true } {
  return { ...field, keyed: true };
}

export const id = z.string().regex(/^[A-Za-z0-9][\w~-]{0,199}$/);
export const name = z.string().max(200);
export const note = z.string().max(4000);
/** Milliseconds since 1970. */
export const instant = z.int().min(0).max(8.64e15);
/** A calendar day with no time zone, as yyyy-MM-dd. */
export const day = z.iso.date();
export const hexColor = z.string().regex(/^#[0-9a-f]{6}$/);

/** A computed amount, which may be larger than any that can be typed. */
export const amount = z.string().regex(/^\d{1,30}(\.\d{1,6})?$/, { abort: true });

export function decimal(rule: NumberRule) {
  return amount.refine(text => {
    const value = exact(text);
    return value.compare(rule.max) <= 0 && !(rule.positive && value.isZero());
  });
}
