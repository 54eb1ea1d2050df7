import type { Kind } from '@/domain/records/kinds';
import type { Records, RecordSet } from '@/domain/records/records';

/** Returns a reader that runs `select` again only after a kind it read has changed. */
export function liveQuery<Value>(
  source: RecordSet,
  select: (records: Records) => Value,
): () => Value {
  const versions = new Map<Kind, number>();
  const trackKind = (kind: Kind) => {
    versions.set(kind, source.version(kind));
    return source;
  };
  const records: Records = {
    get: (kind, id) => trackKind(kind).get(kind, id),
    all: kind => trackKind(kind).all(kind),
    where: (kind, field, value) => trackKind(kind).where(kind, field, value),
  };
  let cached: { value: Value } | null = null;
  return () => {
    if (!cached || [...versions].some(([kind, version]) => source.version(kind) !== version)) {
      versions.clear();
      cached = { value: select(records) };
    }
    return cached.value;
  };
}
