import type { Device } from './device';
import { Preferences } from './preferences';
import { Workshops } from './workshops';

export interface Store {
  workshops: Workshops;
  preferences: Preferences;
}

const storesByDevice = new WeakMap<Device, Promise<Store>>();

async function loadStore(device: Device, currency: string): Promise<Store> {
  try {
    const [workshops, preferences] = await Promise.all([
      Workshops.open(device, currency),
      Preferences.open(device),
    ]);
    return { workshops, preferences };
  } catch (error) {
    storesByDevice.delete(device);
    throw error;
  }
}

/** The device's one store. `currency` is used on first run only. */
export function openStore(device: Device, currency: string): Promise<Store> {
  const store = storesByDevice.get(device) ?? loadStore(device, currency);
  storesByDevice.set(device, store);
  return store;
}
