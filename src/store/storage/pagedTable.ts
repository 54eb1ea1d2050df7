export interface Stored {
  id: string;
}

export interface Page {
  rows: Map<string, Stored>;
  /** Characters of JSON. */
  size: number;
}

// New rows fill a page to `FILL_SIZE`. A row that grows its page past `MAX_SIZE`
// moves to another, so no value approaches Android's limit of 2 MB.
const FILL_SIZE = 64_000;
const MAX_SIZE = 128_000;

const getRowSize = (row: Stored | undefined) => (row ? JSON.stringify(row).length + 1 : 0);

/** Rows packed into numbered pages: few values to read at start, little to rewrite. */
export class PagedTable {
  private readonly pages: (Page | undefined)[] = [];
  private readonly pageIndexById = new Map<string, number>();

  get(id: string): Stored | undefined {
    return this.pages[this.pageIndexById.get(id) ?? -1]?.rows.get(id);
  }

  rows(): Stored[] {
    const rows: Stored[] = [];
    this.pages.forEach(page => page?.rows.forEach(row => rows.push(row)));
    return rows;
  }

  /** Returns copies of the pages that `writes` change, by index. Does not modify the table. */
  buildChangedPages(writes: readonly { id: string; row: Stored | undefined }[]): Map<number, Page> {
    const changedPages = new Map<number, Page>();
    const getPageSize = (pageIndex: number) =>
      (changedPages.get(pageIndex) ?? this.pages[pageIndex])?.size ?? 0;
    const getWritablePage = (pageIndex: number) => {
      const page = changedPages.get(pageIndex) ?? {
        rows: new Map(this.pages[pageIndex]?.rows),
        size: getPageSize(pageIndex),
      };
      changedPages.set(pageIndex, page);
      return page;
    };
    const hasCapacity = (pageIndex: number, size: number, limit: number) =>
      getPageSize(pageIndex) === 0 || getPageSize(pageIndex) + size <= limit;

    let freeIndex = 0;
    new Map(writes.map(({ id, row }) => [id, row])).forEach((row, id) => {
      const currentIndex = this.pageIndexById.get(id);
      const size = getRowSize(row);
      if (currentIndex !== undefined) {
        const page = getWritablePage(currentIndex);
        page.size = page.rows.size === 1 ? 0 : page.size - getRowSize(page.rows.get(id));
        page.rows.delete(id);
      }
      if (row) {
        const keepsPage = currentIndex !== undefined && hasCapacity(currentIndex, size, MAX_SIZE);
        while (!keepsPage && !hasCapacity(freeIndex, size, FILL_SIZE)) {
          freeIndex += 1;
        }
        const page = getWritablePage(keepsPage ? currentIndex : freeIndex);
        page.rows.set(id, row);
        page.size += size;
      }
    });
    return changedPages;
  }

  /** Replaces pages by index. Returns the ids of the rows in the replaced pages. */
  setPages(pages: ReadonlyMap<number, Page>): string[] {
    const previousIds = [...pages.keys()].flatMap(pageIndex => [
      ...(this.pages[pageIndex]?.rows.keys() ?? []),
    ]);
    previousIds.forEach(id => this.pageIndexById.delete(id));
    pages.forEach((page, pageIndex) => {
      this.pages[pageIndex] = page;
      page.rows.forEach((_, id) => this.pageIndexById.set(id, pageIndex));
    });
    return previousIds;
  }
}
