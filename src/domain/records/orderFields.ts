import { z } from 'zod';
import { RULES } from '../numbers/rules';
import { frozenFields, quotedPriceField } from './calculationFields';
import { day, decimal, id, instant, money, name, note, plain, serverMoney } from './field';

export const ORDER_STATUSES = [
  'new',
  'quoted',
  'inProgress',
  'printing',
  'ready',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_COLORS = ['red', 'amber', 'green', 'blue', 'violet'] as const;
export type OrderColor = (typeof ORDER_COLORS)[number];

export const PAYMENT_KINDS = ['advance', 'payment', 'tip', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export function isActiveStatus(status: OrderStatus): boolean {
  return status !== 'delivered' && status !== 'cancelled';
}

export function isDeductingStatus(status: OrderStatus): boolean {
  return status === 'ready' || status === 'delivered';
}

const status = z.enum(ORDER_STATUSES);

export const orderFields = {
  /** Proposed by the device; the server gives the next free one on a clash. */
  number: plain(z.int().min(1).max(999_999_999)),
  clientId: plain(id.nullable()),
  status: plain(status),
  /** When it took its status. Always written with `status`, so they merge as one. */
  statusAt: plain(instant),
  placedAt: plain(instant),
  color: plain(z.enum(ORDER_COLORS).nullable()),
  deadline: plain(day.nullable()),
  notes: plain(note),
  publicToken: serverMoney(z.string().nullable()),
};

export const orderLineFields = {
  ...frozenFields,
  orderId: plain(id),
  name: plain(name),
  modelId: plain(id.nullable()),
  /** The job's one material is then a finished good. */
  soldFromStock: plain(z.boolean()),
  price: quotedPriceField,
};

export const paymentFields = {
  orderId: money(id),
  kind: money(z.enum(PAYMENT_KINDS)),
  amount: money(decimal(RULES.money)),
  at: money(instant),
  /** Set on a refund made after delivery, because a later move overwrites the order's `statusAt`. */
  afterDelivery: money(z.boolean().optional()),
};

/** Every move is logged, also one that then lost to a teammate's. */
export const statusChangeFields = {
  orderId: plain(id),
  from: plain(status.nullable()),
  to: plain(status),
  at: plain(instant),
};

export const printJobFields = {
  orderId: plain(id.nullable()),
  machineId: plain(id),
  startedAt: plain(instant),
  seconds: plain(z.int().min(1).max(RULES.seconds.max)),
  state: plain(z.enum(['running', 'finished', 'cancelled'])),
  /** Set when someone stopped it; otherwise it ends after `seconds`. */
  endedAt: plain(instant.nullable()),
};
