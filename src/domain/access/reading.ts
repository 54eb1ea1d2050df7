import { KINDS, META_KEYS, type AnyRow, type Kind, type KindSpec } from '../records/kinds';
import { fieldOf, isMoneyKind } from '../records/validate';
import { hasAnySection, type Access } from './sections';

export interface Member {
  userId: string;
  access: Access;
}

export function mayRead(access: Access, kind: Kind): boolean {
  return hasAnySection(access, KINDS[kind].read) && (access.seeMoney || !isMoneyKind(kind));
}

/** An allow-list: a field this version does not know may be money. */
export function isFreeOfMoney(kind: Kind, name: string): boolean {
  const mark = fieldOf(kind, name)?.mark;
  return mark === 'plain' || mark === 'server';
}

export function withoutMoney<Value>(
  kind: Kind,
  values: Record<string, Value>,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name]) => META_KEYS.includes(name) || isFreeOfMoney(kind, name),
    ),
  );
}

/** As much of a record as this member may have. */
export function visibleRow(
  { userId, access }: Member,
  kind: Kind,
  row: AnyRow,
): AnyRow | undefined {
  const { authorOnly }: KindSpec = KINDS[kind];
  if (!mayRead(access, kind) || (authorOnly && row.by && row.by !== userId)) {
    return undefined;
  }
  if (access.seeMoney) {
    return row;
  }
  const stamps = row.stamps && { stamps: withoutMoney(kind, row.stamps) };
  return { ...(withoutMoney(kind, row) as AnyRow), ...stamps };
}
