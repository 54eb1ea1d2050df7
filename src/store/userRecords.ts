import { USER_KINDS } from '@/domain/records/copy';
import type { Replica } from './replica';

/** Lists the stored records that an upload carries. The order is stable, so an upload can resume. */
export function listUserRecords(replica: Replica) {
  return USER_KINDS.flatMap(kind =>
    replica
      .storedRows(kind)
      .filter(row => !row.deleted)
      .sort((a, b) => (a.id < b.id ? -1 : 1))
      .map(row => ({ kind, row })),
  );
}
