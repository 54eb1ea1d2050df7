import type { z } from 'zod';
import { SECTIONS, type Section } from '../access/sections';
import { calculationFields } from './calculationFields';
import { documentFields, documentLogoFields } from './documentFields';
import type { Field } from './field';
import * as orders from './orderFields';
import type { Stamp } from './stamp';
import * as stock from './stockFields';
import * as team from './teamFields';
import * as workshop from './workshopFields';

export interface KindSpec {
  fields: Record<string, Field>;
  /** Any one of these sections is enough. */
  read: readonly Section[];
  write: readonly Section[];
  /** Sections that may add a record but not change one. */
  add?: readonly Section[];
  /** Only the member who made a record may change it. */
  authorOnly?: true;
}

const QUOTING = ['calculator', 'orders'] as const;
const COSTING = ['calculator', 'orders', 'stock', 'finance', 'printers'] as const;
// Clients needs the ledger because a client's amount due excludes order lines moved to stock.
const LEDGER_READERS = [...COSTING, 'clients'] as const;
const SELLING = ['orders', 'clients', 'finance', 'printers'] as const;

/**
 * Every kind of record. Validation, sync, money stripping, backup and the rules
 * tests all read this table. A kind whose fields are all money is hidden whole
 * from those who do not see money.
 */
export const KINDS = {
  settings: { fields: workshop.settingsFields, read: SECTIONS, write: ['settings'] },
  logo: { fields: workshop.logoFields, read: ['orders', 'settings'], write: ['settings'] },
  channel: {
    fields: workshop.channelFields,
    read: [...QUOTING, 'settings'],
    write: ['calculator', 'settings'],
  },
  machine: { fields: workshop.machineFields, read: COSTING, write: ['printers'] },
  client: {
    fields: workshop.clientFields,
    read: [...QUOTING, 'clients', 'finance'],
    write: ['clients'],
    add: QUOTING,
  },
  match: { fields: workshop.matchFields, read: ['calculator'], write: ['calculator'] },
  draft: {
    fields: calculationFields,
    read: ['calculator'],
    write: ['calculator'],
    authorOnly: true,
  },
  template: { fields: calculationFields, read: [...QUOTING, 'stock'], write: ['calculator'] },
  item: { fields: stock.itemFields, read: COSTING, write: ['stock'] },
  entry: { fields: stock.entryFields, read: LEDGER_READERS, write: ['stock'] },
  model: { fields: stock.modelFields, read: [...QUOTING, 'stock'], write: ['stock'] },
  production: {
    fields: stock.productionFields,
    read: LEDGER_READERS,
    write: ['stock'],
    add: ['orders'],
  },
  label: { fields: stock.labelFields, read: ['stock', 'orders'], write: ['stock'] },
  marking: { fields: stock.markingFields, read: ['stock', 'orders'], write: ['stock', 'orders'] },
  order: { fields: orders.orderFields, read: SELLING, write: ['orders'] },
  orderLine: { fields: orders.orderLineFields, read: SELLING, write: ['orders'] },
  payment: { fields: orders.paymentFields, read: SELLING, write: ['orders'] },
  statusChange: { fields: orders.statusChangeFields, read: ['orders'], write: [], add: ['orders'] },
  printJob: {
    fields: orders.printJobFields,
    read: ['orders', 'printers'],
    write: ['orders', 'printers'],
  },
  document: { fields: documentFields, read: ['orders'], write: [], add: ['orders'] },
  documentLogo: { fields: documentLogoFields, read: ['orders'], write: [], add: ['orders'] },
  member: { fields: team.memberFields, read: SECTIONS, write: [] },
  role: { fields: team.roleFields, read: SECTIONS, write: [] },
} as const satisfies Record<string, KindSpec>;

export type Kind = keyof typeof KINDS;
export const KIND_NAMES = Object.keys(KINDS) as Kind[];

/** The id of the one `settings` record and the one `logo` record. */
export const SOLE_ID = 'main';

/** What every record carries beside its fields. */
export interface Meta {
  id: string;
  /** Orders records by creation, and stamps each field not in `stamps`. */
  created: Stamp;
  stamps?: Record<string, Stamp>;
  deleted?: true;
  /** The user who made it, once the workshop syncs. */
  by?: string;
  /** The server revision that last changed it. */
  rev?: number;
}

export const META_KEYS: readonly string[] = [
  'id',
  'created',
  'stamps',
  'deleted',
  'by',
  'rev',
] satisfies (keyof Meta)[];

type Specs<K extends Kind> = (typeof KINDS)[K]['fields'];
type ValueOf<F> = F extends Field<infer Schema> ? z.infer<Schema> : never;
type Secret = { mark: 'money' | 'serverMoney' };
type KeyedNames<S> = { [F in keyof S]: S[F] extends { keyed: true } ? F : never }[keyof S];
type OptionalNames<S> = {
  [F in keyof S]: undefined extends ValueOf<S[F]>
    ? F
    : S[keyof S] extends Secret
      ? never
      : S[F] extends Secret
        ? F
        : never;
}[keyof S];

type Shape<S> = {
  -readonly [F in Exclude<keyof S, KeyedNames<S> | OptionalNames<S>>]: ValueOf<S[F]>;
} & {
  -readonly [F in Exclude<OptionalNames<S>, KeyedNames<S>>]?: ValueOf<S[F]>;
} & {
  -readonly [F in KeyedNames<S> as `${F & string}:${string}`]: ValueOf<S[F]> | null | undefined;
};

/** Money fields are optional: for those who may not see them they are absent. */
export type Fields<K extends Kind> = { [P in K]: Shape<Specs<P>> }[K];
export type Row<K extends Kind> = Meta & Fields<K>;

/** A record of any kind, which may hold fields from a newer version. */
export type AnyRow = Meta & Record<string, unknown>;
