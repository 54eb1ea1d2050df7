export const MM_PER_METER = 1000;
export const CM3_PER_MM3 = 0.001;
export const DEFAULT_DIAMETER_MM = 1.75;

export function calculateFilamentVolumeCm3(lengthMm: number, diameterMm: number): number {
  return lengthMm * Math.PI * (diameterMm / 2) ** 2 * CM3_PER_MM3;
}
