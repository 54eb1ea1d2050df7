import { createDamagedFileError } from '../formats/limits';
import type { ProgressListener } from '../formats/progress';
import {
  getCenter,
  getSize,
  VALUES_PER_TRIANGLE,
  type Bounds,
  type Mesh,
  type Vector3,
} from './mesh';

const VALUES_PER_CHUNK = 10_000 * VALUES_PER_TRIANGLE;
/** A mesh larger than 100 m can only come from corrupted coordinates. */
const MAX_SIZE_MM = 100_000;
/** The fraction of the surface that may be missing before the mesh counts as open. */
const MAX_OPEN_AREA_RATIO = 0.005;

interface Totals {
  bounds: Bounds;
  /** Signed volume of the tetrahedra between each triangle and the origin. */
  volume: number;
  horizontalArea: number;
  verticalArea: number;
  /** Sum of the area-weighted normals, which is zero for a closed surface. */
  normal: Vector3;
}

// Uses scalar variables because allocating vectors would dominate the time of this loop.
function addTriangles(totals: Totals, positions: Float32Array): void {
  const { min, max } = totals.bounds;
  for (let offset = 0; offset < positions.length; offset += VALUES_PER_TRIANGLE) {
    const ax = positions[offset] as number;
    const ay = positions[offset + 1] as number;
    const az = positions[offset + 2] as number;
    const bx = positions[offset + 3] as number;
    const by = positions[offset + 4] as number;
    const bz = positions[offset + 5] as number;
    const cx = positions[offset + 6] as number;
    const cy = positions[offset + 7] as number;
    const cz = positions[offset + 8] as number;

    const normalX = ((by - ay) * (cz - az) - (bz - az) * (cy - ay)) / 2;
    const normalY = ((bz - az) * (cx - ax) - (bx - ax) * (cz - az)) / 2;
    const normalZ = ((bx - ax) * (cy - ay) - (by - ay) * (cx - ax)) / 2;

    totals.volume += (ax * normalX + ay * normalY + az * normalZ) / 3;
    totals.horizontalArea += Math.abs(normalZ);
    totals.verticalArea += Math.sqrt(normalX * normalX + normalY * normalY);
    totals.normal[0] += normalX;
    totals.normal[1] += normalY;
    totals.normal[2] += normalZ;

    min[0] = Math.min(min[0], ax, bx, cx);
    min[1] = Math.min(min[1], ay, by, cy);
    min[2] = Math.min(min[2], az, bz, cz);
    max[0] = Math.max(max[0], ax, bx, cx);
    max[1] = Math.max(max[1], ay, by, cy);
    max[2] = Math.max(max[2], az, bz, cz);
  }
}

/** Moves the apex of the tetrahedra to the center, so an open mesh's volume ignores its position. */
function calculateVolume({ volume, normal, bounds }: Totals): number {
  const [x, y, z] = getCenter(bounds);
  return Math.abs(volume - (x * normal[0] + y * normal[1] + z * normal[2]) / 3);
}

/** `positions` must hold at least one triangle. Refuses non-finite or absurd coordinates. */
export async function measureMesh(
  positions: Float32Array,
  onProgress: ProgressListener,
): Promise<Mesh> {
  const totals: Totals = {
    bounds: { min: [Infinity, Infinity, Infinity], max: [-Infinity, -Infinity, -Infinity] },
    volume: 0,
    horizontalArea: 0,
    verticalArea: 0,
    normal: [0, 0, 0],
  };
  for (let offset = 0; offset < positions.length; offset += VALUES_PER_CHUNK) {
    await onProgress(offset / positions.length);
    addTriangles(totals, positions.subarray(offset, offset + VALUES_PER_CHUNK));
  }
  const hasValidSize = getSize(totals.bounds).every(length => length <= MAX_SIZE_MM);
  if (!hasValidSize) {
    throw createDamagedFileError();
  }
  const projectedArea = totals.horizontalArea + totals.verticalArea;
  return {
    positions,
    bounds: totals.bounds,
    volumeMm3: calculateVolume(totals),
    horizontalAreaMm2: totals.horizontalArea,
    verticalAreaMm2: totals.verticalArea,
    isOpen: Math.hypot(...totals.normal) > projectedArea * MAX_OPEN_AREA_RATIO,
  };
}
