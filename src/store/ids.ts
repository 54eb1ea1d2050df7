import type { Device } from './device';

type Entropy = Pick<Device, 'now' | 'randomBytes'>;

export function randomId(device: Entropy, length = 10): string {
  return Array.from(device.randomBytes(length), byte => (byte % 32).toString(32)).join('');
}

/** Ids that sort in the order they were made, which keeps keyed lines in order. */
export function idMaker(device: Entropy): () => string {
  let last = 0;
  return () => {
    last = Math.max(last + 1, Math.floor(device.now()));
    return last.toString(36).padStart(9, '0') + randomId(device, 8);
  };
}
