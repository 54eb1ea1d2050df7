import type { DevHandle } from '../browser/handle';

export function TeamControls(_: DevHandle) {
  return null;
}
