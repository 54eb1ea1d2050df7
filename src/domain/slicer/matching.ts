import { presetNamed } from '../equipment/presets';
import { TECH_MATERIALS } from '../pricing/defaults';
import type { Tech } from '../records/calculationFields';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { foldText } from '../search';
import type { Item } from '../stock/items';
import type { Filament } from './slicerFile';

const MAX_ID_LENGTH = 200;
/** The RGB distance up to which two colors count as the same, such as #000000 and #161616. */
const MAX_COLOR_DISTANCE = 60;

/** Ignores case, accents and separators, so that "PETG-CF" equals "petg cf". */
function normalizeName(name: string): string {
  return foldText(name).replace(/[\s#._-]/g, '');
}

/** Deterministic, so that two devices update the same `match` record. */
function buildMatchId(parts: readonly (string | null)[]): string {
  return parts
    .map(part => normalizeName(part ?? ''))
    .join('-')
    .replace(/[^a-z0-9-]/g, character => `~${character.charCodeAt(0).toString(36)}`)
    .slice(0, MAX_ID_LENGTH);
}

export function buildPrinterMatchId(printerName: string): string {
  return buildMatchId(['printer', printerName]);
}

/** A filament without any description is identified by its slot. */
export function buildMaterialMatchId({ type, color, profileName, slot }: Filament): string {
  const description = [type, color, profileName];
  const isDescribed = description.some(part => part !== null);
  return buildMatchId(isDescribed ? ['material', ...description] : ['slot', String(slot)]);
}

function findRememberedId(
  records: Records,
  matchId: string,
  candidates: readonly { id: string }[],
) {
  const targetId = records.get('match', matchId)?.targetId;
  return candidates.find(candidate => candidate.id === targetId)?.id ?? null;
}

function getSoleId(candidates: readonly { id: string }[]): string | null {
  return candidates.length === 1 ? (candidates[0]?.id ?? null) : null;
}

function findPrinterByName(printers: readonly Row<'machine'>[], name: string | undefined) {
  if (name === undefined) {
    return undefined;
  }
  return printers.find(printer => {
    const printerNames = [printer.name, printer.model, `${printer.brand} ${printer.model}`];
    return printerNames.map(normalizeName).includes(normalizeName(name));
  });
}

/** Returns the remembered printer, else one of the same model, else the only one, else null. */
export function matchPrinter(records: Records, printerName: string, tech: Tech): string | null {
  const printers = records.where('machine', 'tech', tech).filter(machine => !machine.archived);
  const rememberedId = findRememberedId(records, buildPrinterMatchId(printerName), printers);
  const preset = presetNamed(printerName, [tech])?.machine;
  const sameModel =
    findPrinterByName(printers, printerName) ??
    findPrinterByName(printers, preset?.name) ??
    findPrinterByName(printers, preset?.model);
  return rememberedId ?? sameModel?.id ?? getSoleId(printers);
}

function calculateColorDistance(first: string | null, second: string | null): number {
  if (first === null || second === null) {
    return Infinity;
  }
  const parseChannel = (color: string, start: number) =>
    parseInt(color.slice(start, start + 2), 16);
  const differences = [1, 3, 5].map(
    start => parseChannel(first, start) - parseChannel(second, start),
  );
  return Math.hypot(...differences);
}

function hasBrand({ profileName }: Filament, { brand }: Item): boolean {
  const [brandWord = ''] = foldText(brand).split(' ');
  return brandWord !== '' && foldText(profileName ?? '').includes(brandWord);
}

/**
 * Returns the remembered item, else the only item with the type and color of `filament`.
 * The only item of its type also matches, unless `plateFilaments` need that type in several colors.
 */
export function matchMaterial(
  records: Records,
  filament: Filament,
  plateFilaments: readonly Filament[],
  tech: Tech,
): string | null {
  const items = records
    .where('item', 'category', TECH_MATERIALS[tech].category)
    .filter(item => !item.archived);
  const rememberedId = findRememberedId(records, buildMaterialMatchId(filament), items);
  if (rememberedId !== null || filament.type === null) {
    return rememberedId;
  }

  const type = normalizeName(filament.type);
  const sameType = items.filter(item => normalizeName(item.type) === type);
  const sameColor = sameType.filter(
    item => calculateColorDistance(item.color, filament.color) <= MAX_COLOR_DISTANCE,
  );
  if (sameColor.length > 0) {
    return getSoleId(sameColor) ?? getSoleId(sameColor.filter(item => hasBrand(filament, item)));
  }
  const hasOtherColor = plateFilaments.some(
    other => other.type === filament.type && other.color !== filament.color,
  );
  return hasOtherColor ? null : getSoleId(sameType);
}
