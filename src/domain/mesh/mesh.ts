export type Vector3 = [x: number, y: number, z: number];

export const VALUES_PER_TRIANGLE = 9;
const MIN_PLAUSIBLE_SIZE_MM = 5;

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

/** A measured triangle mesh in millimeters, with Z pointing up from the build plate. */
export interface Mesh {
  /** `VALUES_PER_TRIANGLE` coordinates for each triangle. */
  positions: Float32Array;
  bounds: Bounds;
  volumeMm3: number;
  /** The surface projected onto the build plate, counting both top and bottom faces. */
  horizontalAreaMm2: number;
  /** The layer outline's length, integrated over the height. */
  verticalAreaMm2: number;
  /** True if holes or flipped triangles make `volumeMm3` unreliable. */
  isOpen: boolean;
}

/** `meshes` must not be empty. */
export function mergeBounds(meshes: readonly Mesh[]): Bounds {
  const getMin = (axis: 0 | 1 | 2) => Math.min(...meshes.map(mesh => mesh.bounds.min[axis]));
  const getMax = (axis: 0 | 1 | 2) => Math.max(...meshes.map(mesh => mesh.bounds.max[axis]));
  return { min: [getMin(0), getMin(1), getMin(2)], max: [getMax(0), getMax(1), getMax(2)] };
}

export function getSize({ min, max }: Bounds): Vector3 {
  return [max[0] - min[0], max[1] - min[1], max[2] - min[2]];
}

export function getCenter({ min, max }: Bounds): Vector3 {
  return [(min[0] + max[0]) / 2, (min[1] + max[1]) / 2, (min[2] + max[2]) / 2];
}

export function sumVolumeMm3(meshes: readonly Mesh[]): number {
  return meshes.reduce((total, mesh) => total + mesh.volumeMm3, 0);
}

/** True if `meshes` are so small that they were probably exported in inches or meters. */
export function hasImplausibleSize(meshes: readonly Mesh[]): boolean {
  return Math.max(...getSize(mergeBounds(meshes))) < MIN_PLAUSIBLE_SIZE_MM;
}
