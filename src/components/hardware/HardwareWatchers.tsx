export function HardwareWatchers() {
  return null;
}
