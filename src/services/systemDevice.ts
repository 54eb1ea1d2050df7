import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device, Writers } from '@/store/device';

/** Storage is SQLite on phones and IndexedDB in browsers. */
export function createSystemDevice(writers: Writers): Device {
  return {
    storage: createAsyncStorage('layerworth'),
    writers,
    now: () => Date.now(),
    randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
  };
}
