import type { OpenedFile } from '../files';
import { decodeLatin1 } from '../formats/bytes';
import { scaleProgress, type ProgressListener } from '../formats/progress';
import { ZipArchive } from '../formats/zipArchive';
import { measureMesh } from '../mesh/measure';
import { sumVolumeMm3 } from '../mesh/mesh';
import { getBinaryTriangleCount, isAsciiStl, readAsciiStl, readBinaryStl } from '../mesh/stl';
import { Refusal } from '../refusal';
import { isSl1, readSl1 } from './archives/sl1';
import { readSliced3mf } from './archives/sliced3mf';
import { readUnsliced3mf } from './archives/unsliced3mf';
import { readZippedGcode } from './archives/zippedGcode';
import { readBinaryGcode } from './gcode/binaryGcode';
import { readTextGcode } from './gcode/textGcode';
import { createFilament, listMeshes, type Plate, type SlicerFile } from './slicerFile';

const SIGNATURE_BYTES = 512;
const ZIP_SIGNATURE = 'PK\x03\x04';
const BINARY_GCODE_SIGNATURE = 'GCDE';
/** The fraction of an STL's total time that parsing takes. */
const STL_PARSE_FRACTION = 0.8;

function isComplete(plate: Plate): boolean {
  return plate.seconds !== null && plate.filaments.length > 0;
}

function hasContent(plate: Plate): boolean {
  const meshes = listMeshes(plate);
  if (meshes.length > 0) {
    return sumVolumeMm3(meshes) > 0;
  }
  return plate.seconds !== null || plate.filaments.length > 0;
}

/** Tries the cheapest source first: the totals, then the G-code, then the geometry. */
async function readArchive(
  file: OpenedFile,
  onProgress: ProgressListener,
): Promise<SlicerFile | null> {
  const archive = await ZipArchive.openFile(file);
  if (isSl1(archive)) {
    return readSl1(archive);
  }
  const totals = await readSliced3mf(archive);
  if (totals?.plates.every(isComplete)) {
    return totals;
  }
  const gcode = await readZippedGcode(archive, onProgress);
  if (gcode?.plates.some(hasContent)) {
    return gcode;
  }
  if (totals?.plates.some(hasContent)) {
    return totals;
  }
  return readUnsliced3mf(archive, onProgress);
}

async function summarizeStl(
  positions: Float32Array,
  onProgress: ProgressListener,
): Promise<SlicerFile | null> {
  if (positions.length === 0) {
    return null;
  }
  const mesh = await measureMesh(positions, scaleProgress(onProgress, STL_PARSE_FRACTION, 1));
  const filaments = [createFilament({ meshes: [mesh] })];
  return {
    tech: null,
    printerName: null,
    infillPct: null,
    plates: [{ number: 1, seconds: null, filaments, thumbnailUri: null }],
  };
}

async function readByContent(
  file: OpenedFile,
  onProgress: ProgressListener,
): Promise<SlicerFile | null> {
  const head = await file.read(0, SIGNATURE_BYTES);
  const headText = decodeLatin1(head);
  if (headText.startsWith(ZIP_SIGNATURE)) {
    return readArchive(file, onProgress);
  }
  if (headText.startsWith(BINARY_GCODE_SIGNATURE)) {
    return readBinaryGcode(file);
  }
  const onParseProgress = scaleProgress(onProgress, 0, STL_PARSE_FRACTION);
  const triangleCount = getBinaryTriangleCount(head, file.size);
  if (triangleCount !== null) {
    return summarizeStl(await readBinaryStl(file, triangleCount, onParseProgress), onProgress);
  }
  if (isAsciiStl(headText)) {
    return summarizeStl(await readAsciiStl(file, onParseProgress), onProgress);
  }
  return readTextGcode(file);
}

/**
 * Reads a sliced file or a mesh, recognized by content. Partial results are returned.
 * Throws a `Refusal` if `file` is damaged, exceeds `READ_LIMITS` or states nothing usable.
 */
export async function readSlicerFile(
  file: OpenedFile,
  onProgress: ProgressListener = () => {},
): Promise<SlicerFile> {
  const result = await readByContent(file, onProgress);
  if (!result?.plates.some(hasContent)) {
    throw new Refusal('slicer:errors.unreadable');
  }
  return result;
}
