import type { AnyRow, Kind } from '../records/kinds';
import { RecordSet, type Records } from '../records/records';
import type { RecordKey, RowWrite, WorkshopReader } from './database';

const buildKey = (kind: Kind, id: string) => `${kind}/${id}`;

/** The records that one server call has read, with its own writes on top. */
export class WorkingCopy {
  private readonly stored = new Map<string, AnyRow | undefined>();
  private readonly loadedQueries = new Set<string>();
  private readonly records = new RecordSet();
  private written = new Map<string, RowWrite>();

  constructor(private readonly reader: WorkshopReader) {}

  async load(keys: readonly RecordKey[]): Promise<void> {
    const missingKeys = keys.filter(({ kind, id }) => !this.stored.has(buildKey(kind, id)));
    const uniqueKeys = [
      ...new Map(missingKeys.map(key => [buildKey(key.kind, key.id), key])).values(),
    ];
    const rows = uniqueKeys.length > 0 ? await this.reader.rows(uniqueKeys) : [];
    uniqueKeys.forEach(({ kind, id }, index) => this.cacheRow(kind, id, rows[index]));
  }

  /** A loaded record, tombstones included. */
  row(kind: Kind, id: string): AnyRow | undefined {
    const key = buildKey(kind, id);
    return this.written.get(key)?.row ?? this.stored.get(key);
  }

  put(write: RowWrite): void {
    const key = buildKey(write.kind, write.row.id);
    this.written.set(key, { ...write, previousRow: this.stored.get(key) });
    this.records.set(write.kind, write.row.id, write.row);
  }

  writes(): RowWrite[] {
    return [...this.written.values()];
  }

  /** Returns a function that rolls back every later write. */
  savePoint(): () => void {
    const saved = new Map(this.written);
    return () => {
      const revertedWrites = this.writes();
      this.written = saved;
      revertedWrites.forEach(({ kind, row }) =>
        this.records.set(kind, row.id, this.row(kind, row.id)),
      );
    };
  }

  /**
   * Runs the same pure code that devices run. What it asked for and was not
   * loaded is then read, and it runs again, until nothing is missing.
   */
  async compute<Result>(derive: (records: Records) => Result): Promise<Result> {
    const keys: RecordKey[] = [];
    const queries = new Map<string, { kind: Kind; field: string; values: string[] }>();
    const result = derive({
      get: (kind, id) => {
        if (id && !this.stored.has(buildKey(kind, id))) {
          keys.push({ kind, id });
        }
        return this.records.get(kind, id);
      },
      where: (kind, field, value) => {
        const name = buildKey(kind, field);
        if (!this.loadedQueries.has(`${name}=${value}`)) {
          this.loadedQueries.add(`${name}=${value}`);
          const query = queries.get(name) ?? { kind, field, values: [] };
          query.values.push(value);
          queries.set(name, query);
        }
        return this.records.where(kind, field, value);
      },
      all: kind => {
        throw new Error(`The server never reads every ${kind}`);
      },
    });
    if (keys.length === 0 && queries.size === 0) {
      return result;
    }
    await Promise.all([
      this.load(keys),
      ...[...queries.values()].map(async ({ kind, field, values }) => {
        const rows = await this.reader.where(kind, field, values);
        rows.forEach(row => this.cacheRow(kind, row.id, row));
      }),
    ]);
    return this.compute(derive);
  }

  private cacheRow(kind: Kind, id: string, row: AnyRow | undefined): void {
    this.stored.set(buildKey(kind, id), row);
    this.records.set(kind, id, this.row(kind, id));
  }
}
