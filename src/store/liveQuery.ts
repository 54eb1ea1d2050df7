import type { Kind } from '@/domain/records/kinds';
import type { Records, RecordSet } from '@/domain/records/records';

/** Returns a reader that runs `select` again only after a kind it read has changed. */
export function liveQuery<Value>(
  source: RecordSet,
  select: (records: Records) => Value,
): () => Value {
  const versions = new Map<Kind, number>();
  const noted = (kind: Kind) => {
    versions.set(kind, source.version(kind));
    return source;
  };
  const records: Records = {
    get: (kind, id) => noted(kind).get(kind, id),
    all: kind => noted(kind).all(kind),
    where: (kind, field, value) => noted(kind).where(kind, field, value),
  };
  let last: { value: Value } | null = null;
  return () => {
    if (!last || [...versions].some(([kind, version]) => source.version(kind) !== version)) {
      versions.clear();
      last = { value: select(records) };
    }
    return last.value;
  };
}
