import { createDamagedFileError } from '../formats/limits';
import type { Vector3 } from './mesh';

/** An affine transform in 3MF order: the images of the X, Y and Z axes, then the translation. */
export type Transform = [...Vector3, ...Vector3, ...Vector3, ...Vector3];

export function createScaleTransform(scale: number): Transform {
  return [scale, 0, 0, 0, scale, 0, 0, 0, scale, 0, 0, 0];
}

/** An absent `text` is the identity. */
export function parseTransform(text: string | undefined): Transform {
  if (!text) {
    return createScaleTransform(1);
  }
  const values = text.trim().split(/\s+/).map(Number);
  if (values.length !== 12 || !values.every(Number.isFinite)) {
    throw createDamagedFileError();
  }
  return values as Transform;
}

function transformDirection(matrix: Transform, x: number, y: number, z: number): Vector3 {
  return [
    x * matrix[0] + y * matrix[3] + z * matrix[6],
    x * matrix[1] + y * matrix[4] + z * matrix[7],
    x * matrix[2] + y * matrix[5] + z * matrix[8],
  ];
}

/** Returns the transform that applies `inner`, then `outer`. */
export function combineTransforms(inner: Transform, outer: Transform): Transform {
  const [x, y, z] = transformDirection(outer, inner[9], inner[10], inner[11]);
  return [
    ...transformDirection(outer, inner[0], inner[1], inner[2]),
    ...transformDirection(outer, inner[3], inner[4], inner[5]),
    ...transformDirection(outer, inner[6], inner[7], inner[8]),
    x + outer[9],
    y + outer[10],
    z + outer[11],
  ];
}

/** Writes the transformed vertex for each of `indices` to `target`. A bad index yields NaN. */
export function transformVertices(
  vertices: Float32Array,
  indices: Float32Array,
  matrix: Transform,
  target: Float32Array,
): void {
  for (let index = 0; index < indices.length; index += 1) {
    const offset = (indices[index] ?? NaN) * 3;
    const x = vertices[offset] ?? NaN;
    const y = vertices[offset + 1] ?? NaN;
    const z = vertices[offset + 2] ?? NaN;
    target[index * 3] = x * matrix[0] + y * matrix[3] + z * matrix[6] + matrix[9];
    target[index * 3 + 1] = x * matrix[1] + y * matrix[4] + z * matrix[7] + matrix[10];
    target[index * 3 + 2] = x * matrix[2] + y * matrix[5] + z * matrix[8] + matrix[11];
  }
}
