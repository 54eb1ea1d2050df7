export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the values or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Coordinates the processes that write to one storage: an app on a phone, or browser tabs. */
export interface Writers {
  /** Runs `task` while holding the writers' lock. Not re-entrant. */
  exclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  announceWrite(): void;
  onOthersWrite(listener: () => void): () => void;
}

/** The store's platform dependencies. */
export interface Device {
  storage: KeyValueStorage;
  writers: Writers;
  now(): number;
  randomBytes(count: number): Uint8Array;
}

export function createSingleWriter(): Writers {
  let lastResult: Promise<unknown> = Promise.resolve();
  return {
    exclusively(task) {
      const result = lastResult.then(task, task);
      lastResult = result;
      return result;
    },
    announceWrite() {},
    onOthersWrite: () => () => {},
  };
}
