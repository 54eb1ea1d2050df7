import type { KeyValueStorage } from './device';
import { SET_ASIDE_PREFIX } from './storage/values';

/** Returns the storage keys of the values of workshop `slotId` that failed to parse. */
export async function listUnreadableKeys(
  storage: KeyValueStorage,
  slotId: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(SET_ASIDE_PREFIX) && key.includes(`/${slotId}/`));
}
