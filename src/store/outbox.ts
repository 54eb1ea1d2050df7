import type { StampedChange } from '@/domain/records/change';
import type { Kind } from '@/domain/records/kinds';
import type { OutboxEntry } from './replicaState';

const getRecordKey = ({ kind, id }: { kind: Kind; id: string }) => `${kind}/${id}`;
const compareBySeq = (a: OutboxEntry, b: OutboxEntry) => a.seq - b.seq;

/** The change sets that the server's state does not hold yet, indexed by record. */
export class Outbox {
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly byRecord = new Map<string, Set<OutboxEntry>>();
  private ordered: OutboxEntry[] | null = null;

  get(id: string): OutboxEntry | undefined {
    return this.entries.get(id);
  }

  inOrder(): readonly OutboxEntry[] {
    return (this.ordered ??= [...this.entries.values()].sort(compareBySeq));
  }

  /** Replaces or removes an entry, and returns the changes of both the old and the new one. */
  set(id: string, entry: OutboxEntry | undefined): StampedChange[] {
    const previousEntry = this.entries.get(id);
    this.ordered = null;
    this.entries.delete(id);
    previousEntry?.changes.map(getRecordKey).forEach(key => {
      const recordEntries = this.byRecord.get(key);
      if (recordEntries?.delete(previousEntry) && recordEntries.size === 0) {
        this.byRecord.delete(key);
      }
    });
    if (entry) {
      this.entries.set(id, entry);
      for (const key of entry.changes.map(getRecordKey)) {
        this.byRecord.set(key, (this.byRecord.get(key) ?? new Set()).add(entry));
      }
    }
    return [...(previousEntry?.changes ?? []), ...(entry?.changes ?? [])];
  }

  changesTo(kind: Kind, id: string): StampedChange[] {
    const recordEntries = this.byRecord.size > 0 && this.byRecord.get(getRecordKey({ kind, id }));
    return (recordEntries ? [...recordEntries] : [])
      .sort(compareBySeq)
      .flatMap(entry => entry.changes.filter(change => change.kind === kind && change.id === id));
  }
}

/** Joins two saves. Each field keeps the stamp of its own last edit. */
export function mergeSaves(
  earlier: readonly StampedChange[],
  later: readonly StampedChange[],
): StampedChange[] {
  const isOverwritten = (change: StampedChange, name: string) =>
    later.some(
      next =>
        next.op === 'update' && getRecordKey(next) === getRecordKey(change) && name in next.fields,
    );
  const remainingChanges = earlier.flatMap(change => {
    if (change.op !== 'update') {
      return change;
    }
    const fields = Object.entries(change.fields).filter(([name]) => !isOverwritten(change, name));
    return fields.length > 0 ? { ...change, fields: Object.fromEntries(fields) } : [];
  });
  return [...remainingChanges, ...later];
}
