import type { AnyRow, Kind } from '@/domain/records/kinds';
import type {
  Commit,
  Decision,
  DeviceLog,
  WorkshopDatabase,
  WorkshopInfo,
  WorkshopReader,
} from '@/domain/sync/database';
import type { Cursor, Pulse } from '@/domain/sync/protocol';

function isAfter({ rev = 0, id }: AnyRow, cursor: Cursor): boolean {
  return rev > cursor.rev || (rev === cursor.rev && cursor.id !== undefined && id > cursor.id);
}

/** One workshop's side of Firestore, for running the server's code with no emulator. */
export class MemoryDatabase implements WorkshopDatabase {
  pulse: Pulse | null = null;
  readonly listeners = new Set<(commit: Commit) => void>();
  private tables: Partial<Record<Kind, Map<string, AnyRow>>> = {};
  private readonly devices = new Map<string, DeviceLog>();

  constructor(public info: WorkshopInfo) {}

  rows(kind: Kind): AnyRow[] {
    return [...(this.tables[kind]?.values() ?? [])];
  }

  read<Result>(callback: (reader: WorkshopReader) => Promise<Result>): Promise<Result> {
    const { pulse, tables, info } = this;
    const all = (kind: Kind) => [...(tables[kind]?.values() ?? [])];
    return callback({
      pulse,
      info: async () => info,
      device: async key => this.devices.get(key),
      rows: async keys => keys.map(({ kind, id }) => tables[kind]?.get(id)),
      where: async (kind, field, values) =>
        all(kind).filter(row => values.includes(row[field] as string)),
      changedAfter: async (kind, cursor, limit) =>
        all(kind)
          .filter(row => isAfter(row, cursor))
          .sort((a, b) => (isAfter(a, { rev: b.rev ?? 0, id: b.id }) ? 1 : -1))
          .slice(0, limit),
      highestOrderNumber: async () =>
        Math.max(0, ...all('order').map(order => Number(order.number ?? 0))),
    });
  }

  async write<Result>(
    callback: (reader: WorkshopReader) => Promise<Decision<Result>>,
  ): Promise<Result> {
    const { pulse } = this;
    const { result, commit } = await this.read(callback);
    if (pulse !== this.pulse) {
      return this.write(callback);
    }
    if (commit) {
      this.apply(commit);
    }
    return result;
  }

  /** Copies the tables that it changes, so that pending reads keep their snapshot. */
  private apply(commit: Commit): void {
    const changedTables: typeof this.tables = {};
    for (const { kind, row } of commit.rows) {
      (changedTables[kind] ??= new Map(this.tables[kind])).set(row.id, row);
    }
    this.tables = { ...this.tables, ...changedTables };
    this.pulse = commit.pulse;
    this.info = { ...this.info, ...commit.info };
    if (commit.device) {
      this.devices.set(commit.device.key, commit.device.log);
    }
    this.listeners.forEach(listener => listener(commit));
  }
}
