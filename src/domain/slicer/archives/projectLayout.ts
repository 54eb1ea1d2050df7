import { READ_LIMITS } from '../../formats/limits';
import { filterElements, getAttribute, parseXmlElements, type XmlElement } from '../../formats/xml';
import type { ZipArchive } from '../../formats/zipArchive';
import type { MeshInstance } from '../../mesh/instances';
import { getConfigValue, parseOrdinal } from './configXml';

const BAMBU_CONFIG_PATH = 'Metadata/model_settings.config';
const PRUSA_CONFIG_PATH = 'Metadata/Slic3r_PE_model.config';

/** Geometry that is printed, as opposed to a modifier, a negative volume or a support blocker. */
export interface PrintedPart {
  instance: MeshInstance;
  slot: number;
  plateNumber: number;
}

type SlotPart = Omit<PrintedPart, 'plateNumber'>;

function getSlot(part: XmlElement | undefined, object: XmlElement | undefined): number {
  const partSlot = parseOrdinal(getConfigValue(part, 'extruder'));
  const objectSlot = parseOrdinal(getConfigValue(object, 'extruder'));
  return Math.min(partSlot ?? objectSlot ?? 1, READ_LIMITS.filamentCount);
}

/** PrusaSlicer stores an object's parts as triangle ranges of one mesh. */
function splitPrusaVolumes(instance: MeshInstance, object: XmlElement): SlotPart[] {
  const parts: SlotPart[] = [];
  for (const volume of filterElements(object.children, 'volume')) {
    const firstTriangle = Number(getAttribute(volume.source, 'firstid'));
    const lastTriangle = Number(getAttribute(volume.source, 'lastid'));
    const indices = instance.indices.subarray(firstTriangle * 3, (lastTriangle + 1) * 3);
    const volumeType = getConfigValue(volume, 'volume_type') ?? 'ModelPart';
    if (volumeType === 'ModelPart' && indices.length > 0) {
      parts.push({ instance: { ...instance, indices }, slot: getSlot(volume, object) });
    }
  }
  return parts;
}

function listObjectParts(instance: MeshInstance, object: XmlElement | undefined): SlotPart[] {
  if (object?.children.some(child => child.name === 'volume')) {
    return splitPrusaVolumes(instance, object);
  }
  // Bambu Studio stores each part as a component.
  const part = filterElements(object?.children ?? [], 'part').find(
    ({ source }) => getAttribute(source, 'id') === instance.objectId,
  );
  const subtype = getAttribute(part?.source ?? '', 'subtype') ?? 'normal_part';
  return subtype === 'normal_part' ? [{ instance, slot: getSlot(part, object) }] : [];
}

/** Maps "objectId/copyIndex" to the plate's number. */
function indexPlateNumbers(config: readonly XmlElement[]): Map<string, number> {
  const plateNumbers = new Map<string, number>();
  for (const plate of filterElements(config, 'plate')) {
    const plateNumber = parseOrdinal(getConfigValue(plate, 'plater_id')) ?? 1;
    for (const item of filterElements(plate.children, 'model_instance')) {
      const key = `${getConfigValue(item, 'object_id')}/${getConfigValue(item, 'instance_id')}`;
      plateNumbers.set(key, plateNumber);
    }
  }
  return plateNumbers;
}

/** Applies a slicer project's per-object settings. Without any, all is on plate 1 and slot 1. */
export async function listPrintedParts(
  archive: ZipArchive,
  instances: readonly MeshInstance[],
): Promise<PrintedPart[]> {
  const configPath = archive.findEntry(BAMBU_CONFIG_PATH) ? BAMBU_CONFIG_PATH : PRUSA_CONFIG_PATH;
  const config = parseXmlElements(await archive.readText(configPath));
  const plateNumbers = indexPlateNumbers(config);
  const objectsById = new Map(
    filterElements(config, 'object').map(object => [getAttribute(object.source, 'id'), object]),
  );
  return instances.flatMap(instance => {
    const { objectId, copyIndex } = instance.buildItem;
    const plateNumber = plateNumbers.get(`${objectId}/${copyIndex}`) ?? 1;
    const parts = listObjectParts(instance, objectsById.get(objectId));
    return parts.map(part => ({ ...part, plateNumber }));
  });
}
