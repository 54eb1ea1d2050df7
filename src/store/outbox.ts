import type { StampedChange } from '@/domain/records/change';
import type { Kind } from '@/domain/records/kinds';
import type { OutboxEntry } from './replicaState';

const keyOf = ({ kind, id }: { kind: Kind; id: string }) => `${kind}/${id}`;
const bySeq = (a: OutboxEntry, b: OutboxEntry) => a.seq - b.seq;

/** The change sets that the server's state does not hold yet, indexed by record. */
export class Outbox {
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly byRecord = new Map<string, Set<OutboxEntry>>();
  private ordered: OutboxEntry[] | null = null;

  get(id: string): OutboxEntry | undefined {
    return this.entries.get(id);
  }

  inOrder(): readonly OutboxEntry[] {
    return (this.ordered ??= [...this.entries.values()].sort(bySeq));
  }

  /** Replaces or removes an entry, and returns the changes that came or went. */
  set(id: string, entry: OutboxEntry | undefined): StampedChange[] {
    const before = this.entries.get(id);
    this.ordered = null;
    this.entries.delete(id);
    before?.changes.map(keyOf).forEach(key => {
      const touching = this.byRecord.get(key);
      if (touching?.delete(before) && touching.size === 0) {
        this.byRecord.delete(key);
      }
    });
    if (entry) {
      this.entries.set(id, entry);
      for (const key of entry.changes.map(keyOf)) {
        this.byRecord.set(key, (this.byRecord.get(key) ?? new Set()).add(entry));
      }
    }
    return [...(before?.changes ?? []), ...(entry?.changes ?? [])];
  }

  changesTo(kind: Kind, id: string): StampedChange[] {
    const touching = this.byRecord.size > 0 && this.byRecord.get(keyOf({ kind, id }));
    return (touching ? [...touching] : [])
      .sort(bySeq)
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
      next => next.op === 'update' && keyOf(next) === keyOf(change) && name in next.fields,
    );
  const kept = earlier.flatMap(change => {
    if (change.op !== 'update') {
      return change;
    }
    const fields = Object.entries(change.fields).filter(([name]) => !isOverwritten(change, name));
    return fields.length > 0 ? { ...change, fields: Object.fromEntries(fields) } : [];
  });
  return [...kept, ...later];
}
