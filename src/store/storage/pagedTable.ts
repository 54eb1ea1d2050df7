export interface Stored {
  id: string;
}

export interface Page {
  rows: Map<string, Stored>;
  /** Characters of JSON. */
  size: number;
}

// New rows fill a page to the first size. A row that grows one past the second
// moves out, so no value comes near Android's 2 MB.
const FILL_SIZE = 64_000;
const MAX_SIZE = 128_000;

const sizeOf = (row: Stored | undefined) => (row ? JSON.stringify(row).length + 1 : 0);

/** Rows packed into numbered pages: few values to read at start, little to rewrite. */
export class PagedTable {
  private readonly pages: (Page | undefined)[] = [];
  private readonly pageOf = new Map<string, number>();

  get(id: string): Stored | undefined {
    return this.pages[this.pageOf.get(id) ?? -1]?.rows.get(id);
  }

  rows(): Stored[] {
    const rows: Stored[] = [];
    this.pages.forEach(page => page?.rows.forEach(row => rows.push(row)));
    return rows;
  }

  /** The pages that these writes would alter. The table itself stays as it is. */
  plan(writes: readonly { id: string; row: Stored | undefined }[]): Map<number, Page> {
    const altered = new Map<number, Page>();
    const sizeAt = (number: number) => (altered.get(number) ?? this.pages[number])?.size ?? 0;
    const edit = (number: number) => {
      const page = altered.get(number) ?? {
        rows: new Map(this.pages[number]?.rows),
        size: sizeAt(number),
      };
      altered.set(number, page);
      return page;
    };
    const fits = (number: number, size: number, limit: number) =>
      sizeAt(number) === 0 || sizeAt(number) + size <= limit;

    let open = 0;
    new Map(writes.map(({ id, row }) => [id, row])).forEach((row, id) => {
      const home = this.pageOf.get(id);
      const size = sizeOf(row);
      if (home !== undefined) {
        const page = edit(home);
        page.size = page.rows.size === 1 ? 0 : page.size - sizeOf(page.rows.get(id));
        page.rows.delete(id);
      }
      if (row) {
        const stays = home !== undefined && fits(home, size, MAX_SIZE);
        while (!stays && !fits(open, size, FILL_SIZE)) {
          open += 1;
        }
        const page = edit(stays ? home : open);
        page.rows.set(id, row);
        page.size += size;
      }
    });
    return altered;
  }

  /** Takes in pages that were saved or read. Returns the ids they held before. */
  adopt(pages: ReadonlyMap<number, Page>): string[] {
    const before = [...pages.keys()].flatMap(number => [
      ...(this.pages[number]?.rows.keys() ?? []),
    ]);
    before.forEach(id => this.pageOf.delete(id));
    pages.forEach((page, number) => {
      this.pages[number] = page;
      page.rows.forEach((_, id) => this.pageOf.set(id, number));
    });
    return before;
  }
}
