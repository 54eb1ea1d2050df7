import { z } from 'zod';
import type { Device } from '../device';
import { PagedTable, type Page, type Stored } from './pagedTable';
import { parseOrQuarantine, readValues, readVersioned, STORE_FORMAT } from './values';

export interface TableWrite {
  table: string;
  id: string;
  /** Undefined removes the row. */
  row: Stored | undefined;
}

const headSchema = z.object({
  format: z.literal(STORE_FORMAT),
  /** Counts saves, so that a tab can tell that another has written. */
  version: z.int(),
  /** The pages of the latest saves, oldest first. */
  recent: z.array(z.array(z.string())),
});
type Head = z.infer<typeof headSchema>;

const isHead = (value: unknown): value is Head => headSchema.safeParse(value).success;
const isPage = (value: unknown): value is Stored[] =>
  Array.isArray(value) && value.every(row => typeof row?.id === 'string');

const MAX_RECENT_SAVES = 20;

/**
 * Named tables under one key prefix, held in memory and saved atomically.
 * Call `refresh` and `save` only while holding the writers' lock.
 */
export class TableStore {
  /** Set once a page could not be read. */
  hasUnreadablePage = false;
  private readonly tables = new Map<string, PagedTable>();
  private head: Head | undefined;

  constructor(
    private readonly device: Device,
    private readonly prefix: string,
  ) {}

  get<Row extends Stored>(table: string, id: string): Row | undefined {
    return this.table(table).get(id) as Row | undefined;
  }

  rows<Row extends Stored>(table: string): Row[] {
    return this.table(table).rows() as Row[];
  }

  /** Reads what is on disk and not yet in memory, and reports each row it touches. */
  async refresh(onRow: (table: string, id: string, row?: Stored) => void): Promise<void> {
    const head = await readVersioned(this.device, `${this.prefix}head`, isHead);
    const missedSaveCount = head && this.head ? head.version - this.head.version : Infinity;
    if (missedSaveCount === 0) {
      return;
    }
    const names =
      head && missedSaveCount > 0 && missedSaveCount <= head.recent.length
        ? [...new Set(head.recent.slice(-missedSaveCount).flat())]
        : await this.listPageNames();
    if (this.head && !head && names.length === 0) {
      throw new Error(`The tables under ${this.prefix} were removed by another tab`);
    }
    for (const [name, pages] of await this.readPages(names)) {
      const table = this.table(name);
      const removedIds = table.setPages(pages).filter(id => !table.get(id));
      removedIds.forEach(id => onRow(name, id));
      pages.forEach(page => page.rows.forEach((row, id) => onRow(name, id, row)));
    }
    this.head = head;
  }

  /** If this fails, memory and disk are both as they were. */
  async save(writes: readonly TableWrite[]): Promise<void> {
    const changedTables = [...new Set(writes.map(write => write.table))].map(name => ({
      name,
      pages: this.table(name).buildChangedPages(writes.filter(write => write.table === name)),
    }));
    const values: Record<string, string> = {};
    const names: string[] = [];
    for (const { name, pages } of changedTables) {
      pages.forEach((page, pageIndex) => {
        names.push(`${name}/${pageIndex}`);
        values[`${this.prefix}${name}/${pageIndex}`] = JSON.stringify([...page.rows.values()]);
      });
    }
    const head: Head = {
      format: STORE_FORMAT,
      version: (this.head?.version ?? 0) + 1,
      recent: [...(this.head?.recent ?? []), names].slice(-MAX_RECENT_SAVES),
    };
    await this.device.storage.setMany({ ...values, [`${this.prefix}head`]: JSON.stringify(head) });
    this.head = head;
    changedTables.forEach(({ name, pages }) => this.table(name).setPages(pages));
  }

  private async listPageNames(): Promise<string[]> {
    const keys = await this.device.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix) && /\/\d+$/.test(key))
      .map(key => key.slice(this.prefix.length));
  }

  private async readPages(names: readonly string[]) {
    const texts = await readValues(
      this.device.storage,
      names.map(name => this.prefix + name),
    );
    const byTable = new Map<string, Map<number, Page>>();
    for (const name of names) {
      const [table = '', pageIndex] = name.split('/');
      const text = texts[this.prefix + name];
      const list = await parseOrQuarantine(this.device, this.prefix + name, text, isPage);
      this.hasUnreadablePage ||= !list;
      const rows = new Map<string, Stored>();
      list?.forEach(row => rows.set(row.id, row));
      const page = { rows, size: text && rows.size > 0 ? text.length : 0 };
      byTable.set(table, (byTable.get(table) ?? new Map()).set(Number(pageIndex), page));
    }
    return byTable;
  }

  private table(name: string): PagedTable {
    let table = this.tables.get(name);
    if (!table) {
      table = new PagedTable();
      this.tables.set(name, table);
    }
    return table;
  }
}
