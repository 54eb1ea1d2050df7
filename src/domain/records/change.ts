import type { Access } from '../access/sections';
import type { Fields, Kind } from './kinds';
import type { Records } from './records';
import type { Stamp } from './stamp';

export interface Change {
  op: 'create' | 'update' | 'delete';
  kind: Kind;
  id: string;
  fields: Record<string, unknown>;
}

export interface StampedChange extends Change {
  stamp: Stamp;
}

/** One user action: accepted or refused as a whole. */
export interface ChangeSet {
  /** Counts up on each device, which makes a resend harmless. */
  seq: number;
  changes: StampedChange[];
  /** Part of a first upload, an import or a restore, which notify nobody. */
  bulk?: true;
}

export interface ActionContext {
  records: Records;
  access: Access;
  /** Null until the workshop syncs. */
  userId: string | null;
  deviceId: string;
  now: number;
  /** Random, and sorts after every id made before it. */
  newId(): string;
}

/** A user action as a pure function. It throws a `Refusal` to say no. */
export type Action = (context: ActionContext) => Change[];

/** Does nothing where the id is taken, even by a deleted record. */
export function create<K extends Kind>(kind: K, id: string, fields: Fields<K>): Change {
  return { op: 'create', kind, id, fields };
}

export function update<K extends Kind>(kind: K, id: string, fields: Partial<Fields<K>>): Change {
  return { op: 'update', kind, id, fields };
}

/** For records whose id two devices may both choose: the later values win. */
export function upsert<K extends Kind>(kind: K, id: string, fields: Fields<K>): Change[] {
  return [create(kind, id, fields), { op: 'update', kind, id, fields }];
}

/** Final: no edit brings a deleted record back. Archive what history refers to. */
export function remove(kind: Kind, id: string): Change {
  return { op: 'delete', kind, id, fields: {} };
}
