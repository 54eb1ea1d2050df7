import { findLabelledItem } from '../codes/labels';
import { update, upsert, type Action } from '../records/change';
import type { Records } from '../records/records';

const LABEL_PREFIX = 'nfc-';

export function findTaggedItem(records: Records, uid: string) {
  return findLabelledItem(records, LABEL_PREFIX + uid);
}

export function listTagUids(records: Records, itemId: string): string[] {
  return records
    .where('label', 'itemId', itemId)
    .filter(label => label.id.startsWith(LABEL_PREFIX))
    .map(label => label.id.slice(LABEL_PREFIX.length))
    .sort();
}

/** A tag opens one item, so this replaces any earlier link of `uid`. */
export function linkTag(uid: string, itemId: string): Action {
  const labelId = LABEL_PREFIX + uid;
  return () => upsert('label', labelId, { code: labelId, itemId });
}

/** Keeps the record: a deleted id could never be linked again. */
export function unlinkTag(uid: string): Action {
  return () => [update('label', LABEL_PREFIX + uid, { itemId: null })];
}
