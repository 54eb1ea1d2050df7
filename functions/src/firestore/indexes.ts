import { META_KEYS, type Kind } from '@/domain/records/kinds';
import { fieldOverrides } from '../../../firestore.indexes.json';

function findOverride(kind: Kind, fieldPath: string) {
  return fieldOverrides.find(
    override => override.collectionGroup === kind && override.fieldPath === fieldPath,
  );
}

/**
 * Returns the document path of a record's `field`. Throws if it is not indexed: the
 * emulator checks no indexes, so the query would otherwise fail only in production.
 */
export function getIndexedFieldPath(kind: Kind, field: string): string {
  if (META_KEYS.includes(field)) {
    return field;
  }
  const fieldPath = `fields.${field}`;
  const override = findOverride(kind, fieldPath) ?? findOverride(kind, 'fields');
  if (override?.indexes.length === 0) {
    throw new Error(`firestore.indexes.json has no index for ${fieldPath} of ${kind}`);
  }
  return fieldPath;
}
