import type { DevHandle } from '../browser/handle';

export function OfficeControls(_: DevHandle) {
  return null;
}
