import { Refusal } from '../refusal';

const BYTES_PER_MB = 1_000_000;

export const READ_LIMITS = {
  triangleCount: 2_000_000,
  /** Objects of a 3MF build, counting every placement of a component. */
  objectCount: 10_000,
  componentDepth: 16,
  plateCount: 100,
  filamentCount: 64,
  /** Streamed content: an ASCII STL, all model parts of a 3MF, or all G-code in a zip. */
  streamedBytes: 400 * BYTES_PER_MB,
  /** Content held in memory whole: a zip's directory, or a settings entry. */
  bufferedBytes: 8 * BYTES_PER_MB,
  thumbnailBytes: BYTES_PER_MB,
} as const;

export function createDamagedFileError(): Refusal {
  return new Refusal('slicer:errors.damaged');
}

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount > READ_LIMITS.triangleCount) {
    throw new Refusal('slicer:errors.tooManyTriangles', { max: READ_LIMITS.triangleCount });
  }
}

export function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new Refusal('slicer:errors.tooLarge', { max: maxByteCount / BYTES_PER_MB });
  }
}

export function assertObjectCount(objectCount: number): void {
  if (objectCount > READ_LIMITS.objectCount) {
    throw new Refusal('slicer:errors.tooManyObjects', { max: READ_LIMITS.objectCount });
  }
}

export function assertPlateCount(plateCount: number): void {
  if (plateCount > READ_LIMITS.plateCount) {
    throw new Refusal('slicer:errors.tooManyPlates', { max: READ_LIMITS.plateCount });
  }
}
