import { assertObjectCount, READ_LIMITS } from '../../formats/limits';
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

interface PartSettings {
  slot: number;
  isPrinted: boolean;
}

interface ObjectSettings {
  slot: number;
  /** Bambu Studio stores each part as a component, under the component's object id. */
  partsById: Map<string | undefined, PartSettings>;
  /** PrusaSlicer stores the parts as inclusive triangle ranges of one mesh. */
  volumes: (PartSettings & { firstTriangle: number; lastTriangle: number })[];
}

const DEFAULT_SETTINGS: ObjectSettings = { slot: 1, partsById: new Map(), volumes: [] };

function parseSlot(element: XmlElement, inheritedSlot: number): number {
  const slot = parseOrdinal(getConfigValue(element, 'extruder')) ?? inheritedSlot;
  return Math.min(slot, READ_LIMITS.filamentCount);
}

function parseObjectSettings(object: XmlElement): ObjectSettings {
  const slot = parseSlot(object, DEFAULT_SETTINGS.slot);
  const partsById: ObjectSettings['partsById'] = new Map();
  for (const part of filterElements(object.children, 'part')) {
    const subtype = getAttribute(part.source, 'subtype') ?? 'normal_part';
    partsById.set(getAttribute(part.source, 'id'), {
      slot: parseSlot(part, slot),
      isPrinted: subtype === 'normal_part',
    });
  }
  const volumes = filterElements(object.children, 'volume').map(volume => ({
    slot: parseSlot(volume, slot),
    isPrinted: (getConfigValue(volume, 'volume_type') ?? 'ModelPart') === 'ModelPart',
    firstTriangle: Number(getAttribute(volume.source, 'firstid')),
    lastTriangle: Number(getAttribute(volume.source, 'lastid')),
  }));
  return { slot, partsById, volumes };
}

function splitIntoParts(
  instance: MeshInstance,
  settings: ObjectSettings,
): (PartSettings & { instance: MeshInstance })[] {
  if (settings.volumes.length === 0) {
    const part = settings.partsById.get(instance.objectId);
    return [{ instance, slot: part?.slot ?? settings.slot, isPrinted: part?.isPrinted ?? true }];
  }
  return settings.volumes.map(({ slot, isPrinted, firstTriangle, lastTriangle }) => {
    const indices = instance.indices.subarray(firstTriangle * 3, (lastTriangle + 1) * 3);
    return { instance: { ...instance, indices }, slot, isPrinted };
  });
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
  const settingsById = new Map(
    filterElements(config, 'object').map(object => [
      getAttribute(object.source, 'id'),
      parseObjectSettings(object),
    ]),
  );

  const parts: (PrintedPart & PartSettings)[] = [];
  for (const instance of instances) {
    const { objectId, copyIndex } = instance.buildItem;
    const plateNumber = plateNumbers.get(`${objectId}/${copyIndex}`) ?? 1;
    for (const part of splitIntoParts(instance, settingsById.get(objectId) ?? DEFAULT_SETTINGS)) {
      parts.push({ ...part, plateNumber });
      assertObjectCount(parts.length);
    }
  }
  return parts.filter(part => part.isPrinted && part.instance.indices.length > 0);
}
