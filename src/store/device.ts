export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the values or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Everyone who writes to the same storage: one app on a phone, many browser tabs. */
export interface Writers {
  /** Runs `work` while no other writer does. Not re-entrant. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  announceWrite(): void;
  onOthersWrite(listener: () => void): () => void;
}

/** All that the store needs of the machine it runs on. */
export interface Device {
  storage: KeyValueStorage;
  writers: Writers;
  now(): number;
  randomBytes(count: number): Uint8Array;
}

export function soleWriter(): Writers {
  let last: Promise<unknown> = Promise.resolve();
  return {
    exclusively(work) {
      const result = last.then(work, work);
      last = result;
      return result;
    },
    announceWrite() {},
    onOthersWrite: () => () => {},
  };
}
