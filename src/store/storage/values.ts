import type { Device, KeyValueStorage } from '../device';

/** The version of everything that the store writes to the device. */
export const STORE_FORMAT = 1;

export class NewerFormat extends Error {}

// Android's SQLite takes at most 999 keys in one statement.
const KEYS_PER_CALL = 500;

export function inChunks<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Record<string, string | null>> {
  const parts = inChunks(keys, KEYS_PER_CALL).map(chunk => storage.getMany(chunk));
  return Object.assign({}, ...(await Promise.all(parts)));
}

export async function removeValues(storage: KeyValueStorage, keys: readonly string[]) {
  for (const chunk of inChunks(keys, KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}

export const SET_ASIDE_PREFIX = 'unreadable/';

/** Parses a stored value. An invalid one is moved under `SET_ASIDE_PREFIX`, never deleted. */
export async function parseOrQuarantine<Value>(
  device: Device,
  key: string,
  text: string | null | undefined,
  isValid: (value: unknown) => value is Value,
): Promise<Value | undefined> {
  if (text == null) {
    return undefined;
  }
  try {
    const value: unknown = JSON.parse(text);
    if (isValid(value)) {
      return value;
    }
  } catch {
    // Text that is not JSON is treated like JSON of the wrong shape.
  }
  await device.storage.setMany({ [`${SET_ASIDE_PREFIX}${device.now()}/${key}`]: text });
  await device.storage.removeMany([key]);
  return undefined;
}

/** Reads a value that carries the format version, and refuses a later release's. */
export async function readVersioned<Value>(
  device: Device,
  key: string,
  isValid: (value: unknown) => value is Value,
): Promise<Value | undefined> {
  const isNewer = (value: unknown) => Number(Object(value).format) > STORE_FORMAT;
  const { [key]: text } = await device.storage.getMany([key]);
  const stored = await parseOrQuarantine(
    device,
    key,
    text,
    (value): value is Value => isNewer(value) || isValid(value),
  );
  if (isNewer(stored)) {
    throw new NewerFormat(key);
  }
  return stored;
}
