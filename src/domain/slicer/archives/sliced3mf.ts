import { assertPlateCount, READ_LIMITS } from '../../formats/limits';
import {
  decodeEntities,
  filterElements,
  getAttribute,
  parseXmlElements,
  type XmlElement,
} from '../../formats/xml';
import type { ZipArchive } from '../../formats/zipArchive';
import type { Metadata } from '../metadata';
import { readFilamentProperties, readPrinterName } from '../settings';
import {
  createFilament,
  hasAmount,
  type Filament,
  type Plate,
  type SlicerFile,
} from '../slicerFile';
import { MM_PER_METER } from '../units';
import { parseColor, parseName, parsePositiveNumber, parseSeconds } from '../values';
import { getConfigValue, parseOrdinal } from './configXml';
import { readProjectSettings, readThumbnail } from './optionalEntries';

function parseFilament({ source }: XmlElement, settings: Metadata): Filament {
  const slot = parseOrdinal(getAttribute(source, 'id')) ?? 1;
  const properties = readFilamentProperties(settings, slot);
  return createFilament({
    ...properties,
    slot,
    type: parseName(decodeEntities(getAttribute(source, 'type') ?? '')) ?? properties.type,
    color: parseColor(getAttribute(source, 'color')) ?? properties.color,
    grams: parsePositiveNumber(getAttribute(source, 'used_g')),
    lengthMm: parsePositiveNumber(getAttribute(source, 'used_m'), MM_PER_METER),
  });
}

function parseFilaments(plate: XmlElement, settings: Metadata): Filament[] {
  const elements = filterElements(plate.children, 'filament').slice(0, READ_LIMITS.filamentCount);
  const filaments = elements.map(element => parseFilament(element, settings)).filter(hasAmount);
  const plateGrams = parsePositiveNumber(getConfigValue(plate, 'weight'));
  if (filaments.length === 0 && plateGrams !== null) {
    return [createFilament({ grams: plateGrams })];
  }
  return filaments;
}

/** Reads the per-plate totals of Bambu Studio and its forks. Returns null if there are none. */
export async function readSliced3mf(archive: ZipArchive): Promise<SlicerFile | null> {
  const sliceInfo = parseXmlElements(await archive.readText('Metadata/slice_info.config'));
  const plateElements = filterElements(sliceInfo, 'plate');
  if (plateElements.length === 0) {
    return null;
  }
  assertPlateCount(plateElements.length);

  const settings = await readProjectSettings(archive);
  const plates: Plate[] = [];
  for (const element of plateElements) {
    const number = parseOrdinal(getConfigValue(element, 'index')) ?? plates.length + 1;
    plates.push({
      number,
      seconds: parseSeconds(getConfigValue(element, 'prediction')),
      filaments: parseFilaments(element, settings),
      thumbnailUri: await readThumbnail(archive, `Metadata/plate_${number}.png`),
    });
  }
  return { tech: 'fdm', printerName: readPrinterName(settings), infillPct: null, plates };
}
