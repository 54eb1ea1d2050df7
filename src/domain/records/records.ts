import type { AnyRow, Kind, Row } from './kinds';

/**
 * Read access to a workshop. Deleted records are left out. Rows and lists keep
 * their identity until they change, so derived values can be cached by them.
 * Lists are in no particular order.
 */
export interface Records {
  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined;
  all<K extends Kind>(kind: K): readonly Row<K>[];
  /** An indexed look-up, such as an order's lines. */
  where<K extends Kind>(kind: K, field: keyof Row<K> & string, value: string): readonly Row<K>[];
}

const NO_ROWS: readonly AnyRow[] = [];

class RowGroup {
  readonly rows = new Map<string, AnyRow>();
  private cachedList: AnyRow[] | null = null;

  set(id: string, row: AnyRow | undefined): void {
    if (row) {
      this.rows.set(id, row);
    } else {
      this.rows.delete(id);
    }
    this.cachedList = null;
  }

  list(): readonly AnyRow[] {
    return (this.cachedList ??= Array.from(this.rows.values()));
  }
}

type Index = Map<unknown, RowGroup>;

function ensureGroup(index: Index, value: unknown): RowGroup {
  let group = index.get(value);
  if (!group) {
    group = new RowGroup();
    index.set(value, group);
  }
  return group;
}

class Table {
  readonly allRows = new RowGroup();
  version = 0;
  private readonly indexes = new Map<string, Index>();

  set(id: string, row: AnyRow | undefined): void {
    const before = this.allRows.rows.get(id);
    if (before === row) {
      return;
    }
    this.version += 1;
    this.allRows.set(id, row);
    this.indexes.forEach((index, field) => {
      if (before && (!row || before[field] !== row[field])) {
        ensureGroup(index, before[field]).set(id, undefined);
      }
      if (row) {
        ensureGroup(index, row[field]).set(id, row);
      }
    });
  }

  /** Builds the index of `field` on first use. `set` keeps it up to date. */
  getIndex(field: string): Index {
    const cachedIndex = this.indexes.get(field);
    if (cachedIndex) {
      return cachedIndex;
    }
    const index: Index = new Map();
    this.allRows.rows.forEach((row, id) => {
      // `where` looks up strings only, and most rows lack an optional field such as `orderId`.
      if (typeof row[field] === 'string') {
        ensureGroup(index, row[field]).set(id, row);
      }
    });
    this.indexes.set(field, index);
    return index;
  }
}

/** Records held in memory. A write costs what it touches, not what is held. */
export class RecordSet implements Records {
  private readonly tables: Partial<Record<Kind, Table>> = {};

  /** A tombstone or `undefined` takes the record out. */
  set(kind: Kind, id: string, row: AnyRow | undefined): void {
    this.table(kind).set(id, row?.deleted ? undefined : row);
  }

  /** Rises whenever a record of this kind changes. */
  version(kind: Kind): number {
    return this.table(kind).version;
  }

  get<K extends Kind>(kind: K, id: string | null | undefined) {
    return this.table(kind).allRows.rows.get(id ?? '') as Row<K> | undefined;
  }

  all<K extends Kind>(kind: K) {
    return this.table(kind).allRows.list() as readonly Row<K>[];
  }

  where<K extends Kind>(kind: K, field: keyof Row<K> & string, value: string) {
    const rows = this.table(kind).getIndex(field).get(value)?.list() ?? NO_ROWS;
    return rows as readonly Row<K>[];
  }

  private table(kind: Kind): Table {
    return (this.tables[kind] ??= new Table());
  }
}
