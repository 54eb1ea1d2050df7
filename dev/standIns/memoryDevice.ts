import { createSingleWriter, type Device, type KeyValueStorage } from '@/store/device';
import { seededRandom } from '../workshops/random';

export function memoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

let deviceCount = 0;

/** A device for tests and benchmarks in Node. */
export function memoryDevice(parts: Partial<Device> = {}): Device {
  deviceCount += 1;
  return {
    storage: memoryStorage(),
    writers: createSingleWriter(),
    now: () => Date.now(),
    randomBytes: seededRandom(deviceCount).bytes,
    ...parts,
  };
}
