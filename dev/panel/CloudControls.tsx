import type { DevHandle } from '../browser/handle';

export function CloudControls(_: DevHandle) {
  return null;
}
