import type { Device } from './device';

type Entropy = Pick<Device, 'now' | 'randomBytes'>;

export function generateRandomId(device: Entropy, length = 10): string {
  return Array.from(device.randomBytes(length), byte => (byte % 32).toString(32)).join('');
}

/** Ids that sort in the order they were made, which keeps keyed lines in order. */
export function createIdGenerator(device: Entropy): () => string {
  let lastTime = 0;
  return () => {
    lastTime = Math.max(lastTime + 1, Math.floor(device.now()));
    return lastTime.toString(36).padStart(9, '0') + generateRandomId(device, 8);
  };
}
