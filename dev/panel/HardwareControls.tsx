import type { DevHandle } from '../browser/handle';

export function HardwareControls(_: DevHandle) {
  return null;
}
