import { RecordSet } from '@/domain/records/records';

/** Applies `changes` in order, without stamps or validation. */
export function createRecords(changes) {
  const records = new RecordSet();
  for (const { kind, id, fields } of changes) {
    records.set(kind, id, { id, created: '', ...records.get(kind, id), ...fields });
  }
  return records;
}
