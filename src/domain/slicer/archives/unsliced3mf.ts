import { assertPlateCount, assertTriangleCount } from '../../formats/limits';
import { scaleProgress, type ProgressListener } from '../../formats/progress';
import type { ZipArchive } from '../../formats/zipArchive';
import { measureInstance, readMeshInstances } from '../../mesh/instances';
import type { Mesh } from '../../mesh/mesh';
import { findRelationshipTarget } from '../../mesh/modelPackage';
import type { Tech } from '../../records/calculationFields';
import type { Metadata } from '../metadata';
import { mergeFilaments } from '../plates';
import { readFilamentProperties, readInfillPct, readPrinterName } from '../settings';
import { createFilament, type Filament, type Plate, type SlicerFile } from '../slicerFile';
import { readProjectSettings, readThumbnail } from './optionalEntries';
import { listPrintedParts, type PrintedPart } from './projectLayout';

/** The fraction of the total time that parsing the XML takes. */
const PARSE_FRACTION = 0.85;

type MeasuredPart = PrintedPart & { mesh: Mesh };

async function measureParts(
  parts: readonly PrintedPart[],
  onProgress: ProgressListener,
): Promise<MeasuredPart[]> {
  const indexCount = parts.reduce((total, part) => total + part.instance.indices.length, 0);
  assertTriangleCount(indexCount / 3);

  const measuredParts: MeasuredPart[] = [];
  let start = 0;
  for (const part of parts) {
    const end = start + part.instance.indices.length / indexCount;
    const mesh = await measureInstance(part.instance, scaleProgress(onProgress, start, end));
    measuredParts.push({ ...part, mesh });
    start = end;
  }
  return measuredParts;
}

function groupBySlot(parts: readonly MeasuredPart[], settings: Metadata): Filament[] {
  const filaments = parts.map(({ slot, mesh }) => createFilament({ slot, meshes: [mesh] }));
  return mergeFilaments(filaments).map(filament => ({
    ...filament,
    ...readFilamentProperties(settings, filament.slot),
  }));
}

function readTech(settings: Metadata): Tech | null {
  const technology = settings.getValue('printer_technology');
  if (technology === undefined) {
    return null;
  }
  return technology === 'SLA' ? 'sla' : 'fdm';
}

/** Returns null if `archive` holds no printable geometry. */
export async function readUnsliced3mf(
  archive: ZipArchive,
  onProgress: ProgressListener,
): Promise<SlicerFile | null> {
  const instances = await readMeshInstances(archive, scaleProgress(onProgress, 0, PARSE_FRACTION));
  const printedParts = await listPrintedParts(archive, instances);
  if (printedParts.length === 0) {
    return null;
  }
  const plateNumbers = Array.from(new Set(printedParts.map(part => part.plateNumber)));
  assertPlateCount(plateNumbers.length);

  const parts = await measureParts(printedParts, scaleProgress(onProgress, PARSE_FRACTION, 1));
  const settings = await readProjectSettings(archive);
  const packageThumbnailPath = await findRelationshipTarget(archive, 'thumbnail');
  const plates: Plate[] = [];
  for (const number of plateNumbers.sort((a, b) => a - b)) {
    const plateParts = parts.filter(part => part.plateNumber === number);
    const plateThumbnailUri = await readThumbnail(archive, `Metadata/plate_${number}.png`);
    plates.push({
      number,
      seconds: null,
      filaments: groupBySlot(plateParts, settings),
      thumbnailUri: plateThumbnailUri ?? (await readThumbnail(archive, packageThumbnailPath)),
    });
  }
  return {
    tech: readTech(settings),
    printerName: readPrinterName(settings),
    infillPct: readInfillPct(settings),
    plates,
  };
}
