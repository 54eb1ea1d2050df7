import {
  assertObjectCount,
  assertTriangleCount,
  createDamagedFileError,
  READ_LIMITS,
} from '../formats/limits';
import { scaleProgress, type ProgressListener } from '../formats/progress';
import type { ZipArchive } from '../formats/zipArchive';
import { Refusal } from '../refusal';
import { measureMesh } from './measure';
import type { Mesh } from './mesh';
import { findRelationshipTarget, ModelPackage } from './modelPackage';
import type { ObjectReference } from './modelPart';
import {
  combineTransforms,
  createScaleTransform,
  transformVertices,
  type Transform,
} from './transform';

const DEFAULT_ROOT_PATH = '3D/3dmodel.model';
const INDICES_PER_CHUNK = 30_000;

/** Identifies a build item as slicer settings do. */
interface BuildItemId {
  objectId: string;
  /** Counts the build items that share `objectId`, from 0. */
  copyIndex: number;
}

/** One placement of an indexed mesh on the build plate. */
export interface MeshInstance {
  buildItem: BuildItemId;
  /** Differs from `buildItem.objectId` if the mesh is a component. */
  objectId: string;
  vertices: Float32Array;
  indices: Float32Array;
  /** From the mesh's own coordinates to millimeters on the build plate. */
  transform: Transform;
}

/** Flattens the printable build items of a 3MF. Returns an empty list if `archive` is no 3MF. */
export async function readMeshInstances(
  archive: ZipArchive,
  onProgress: ProgressListener,
): Promise<MeshInstance[]> {
  const rootPath = (await findRelationshipTarget(archive, '3dmodel')) ?? DEFAULT_ROOT_PATH;
  if (!archive.findEntry(rootPath)) {
    return [];
  }
  const modelPackage = new ModelPackage(archive, onProgress);
  const instances: MeshInstance[] = [];
  let objectCount = 0;
  let triangleCount = 0;

  async function addInstances(
    reference: ObjectReference,
    parentTransform: Transform,
    buildItem: BuildItemId,
    depth: number,
  ): Promise<void> {
    if (depth > READ_LIMITS.componentDepth) {
      throw new Refusal('slicer:errors.tooDeep', { max: READ_LIMITS.componentDepth });
    }
    const part = await modelPackage.loadPart(reference.partPath);
    const object = part.objects.get(reference.objectId);
    if (!object) {
      throw createDamagedFileError();
    }
    objectCount += 1;
    triangleCount += object.triangles.count;
    assertObjectCount(objectCount);
    assertTriangleCount(triangleCount);

    const transform = combineTransforms(reference.transform, parentTransform);
    if (object.triangles.count > 0) {
      instances.push({
        buildItem,
        objectId: reference.objectId,
        vertices: object.vertices.getValues(),
        indices: object.triangles.getValues(),
        transform,
      });
    }
    for (const component of object.components) {
      await addInstances(component, transform, buildItem, depth + 1);
    }
  }

  const rootPart = await modelPackage.loadPart(rootPath);
  const unitTransform = createScaleTransform(rootPart.millimetersPerUnit);
  const copyCounts = new Map<string, number>();
  for (const item of rootPart.buildItems) {
    const copyIndex = copyCounts.get(item.objectId) ?? 0;
    copyCounts.set(item.objectId, copyIndex + 1);
    if (item.isPrintable) {
      await addInstances(item, unitTransform, { objectId: item.objectId, copyIndex }, 0);
    }
  }
  return instances;
}

export async function measureInstance(
  { vertices, indices, transform }: MeshInstance,
  onProgress: ProgressListener,
): Promise<Mesh> {
  const positions = new Float32Array(indices.length * 3);
  const onTransformProgress = scaleProgress(onProgress, 0, 0.5);
  for (let start = 0; start < indices.length; start += INDICES_PER_CHUNK) {
    await onTransformProgress(start / indices.length);
    const chunk = indices.subarray(start, start + INDICES_PER_CHUNK);
    transformVertices(vertices, chunk, transform, positions.subarray(start * 3));
  }
  return measureMesh(positions, scaleProgress(onProgress, 0.5, 1));
}
