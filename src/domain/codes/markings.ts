import { strToU8 } from 'fflate';
import { create, update, type Action } from '../records/change';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { formatHex } from '../tags/bytes';
import type { LabelTarget } from './labels';
import type { MarkingCode } from './markingCode';

const TARGET_FIELDS = { item: 'itemId', order: 'orderId' } as const;

/** Derived from the code, so that two offline devices create the same record. */
function buildMarkingId({ gtin, serial }: MarkingCode): string {
  return `${gtin}-${formatHex(strToU8(serial))}`;
}

/** Returns the order that `code` was sold in, else the finished good it is on, else null. */
export function findMarkingTarget(records: Records, code: MarkingCode): LabelTarget | null {
  const marking = records.get('marking', buildMarkingId(code));
  const isSaleCancelled = records.get('order', marking?.orderId)?.status === 'cancelled';
  if (marking?.orderId && !isSaleCancelled) {
    return { kind: 'order', id: marking.orderId };
  }
  const item = records.get('item', marking?.itemId);
  return item ? { kind: 'item', id: item.id } : null;
}

/** Returns the codes attached to `target`, newest first. */
export function listMarkings(records: Records, target: LabelTarget): Row<'marking'>[] {
  const markings = records.where('marking', TARGET_FIELDS[target.kind], target.id);
  return [...markings].sort((first, second) => (first.created < second.created ? 1 : -1));
}

function buildDuplicateRefusal(records: Records, holder: LabelTarget): Refusal {
  if (holder.kind === 'item') {
    const name = records.get('item', holder.id)?.name ?? '';
    return new Refusal('scanner:errors.alreadyOnItem', { name });
  }
  const order = records.get('order', holder.id);
  if (!order) {
    return new Refusal('scanner:errors.alreadySold');
  }
  return new Refusal('scanner:errors.alreadyOnOrder', { number: order.number });
}

function canHoldMarking(records: Records, target: LabelTarget): boolean {
  if (target.kind === 'item') {
    return records.get('item', target.id)?.category === 'finished';
  }
  const order = records.get('order', target.id);
  return order !== undefined && order.status !== 'cancelled';
}

/** A code is attached to at most one finished good and, when that piece is sold, one order. */
export function attachMarking(code: MarkingCode, target: LabelTarget): Action {
  return ({ records }) => {
    if (!canHoldMarking(records, target)) {
      throw new Refusal('scanner:errors.invalidTarget');
    }
    const holder = findMarkingTarget(records, code);
    const isSaleFromStock = holder?.kind === 'item' && target.kind === 'order';
    if (holder && !isSaleFromStock) {
      throw buildDuplicateRefusal(records, holder);
    }
    const markingId = buildMarkingId(code);
    return [
      create('marking', markingId, { ...code, itemId: null, orderId: null }),
      update('marking', markingId, { [TARGET_FIELDS[target.kind]]: target.id }),
    ];
  };
}

/** Keeps the record: a deleted id could never be attached again. */
export function detachMarking(code: MarkingCode, kind: LabelTarget['kind']): Action {
  return () => [update('marking', buildMarkingId(code), { [TARGET_FIELDS[kind]]: null })];
}
