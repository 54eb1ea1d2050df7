import type { Decimal } from '../numbers/exact';
import { findDefaultSelection } from '../pricing/defaults';
import type { Tech } from '../records/calculationFields';
import { keyedEntries } from '../records/keyedEntries';
import type { Records } from '../records/records';
import { buildMaterialMatchId, buildPrinterMatchId, matchMaterial, matchPrinter } from './matching';
import { calculateQuantity, type Quantity, type QuantityOptions } from './quantity';
import { createFilament, type Filament, type PrintSummary } from './slicerFile';

/** What the user changed in the preview. An absent value comes from the file. */
export interface ImportEdits {
  printerId?: string;
  seconds?: Decimal | null;
  itemIdsBySlot: Record<number, string>;
  quantitiesBySlot: Record<number, Decimal | null>;
}

interface ImportInput extends Omit<QuantityOptions, 'item'> {
  summary: PrintSummary;
  printerName: string | null;
  /** The draft that is imported into, if it exists already. */
  draftId: string | undefined;
  edits: ImportEdits;
}

export interface ImportLine extends Quantity {
  filament: Filament;
  itemId: string | null;
  isEdited: boolean;
  isEstimate: boolean;
}

export interface ImportPreview {
  tech: Tech;
  printerId: string | null;
  seconds: Decimal | null;
  lines: ImportLine[];
  /** The user's own selections, as target ids by `match` record id. */
  newMatches: Map<string, string>;
}

/** The printer and material to use where the file names none. */
function findFallbackSelection(records: Records, { draftId, tech }: ImportInput) {
  const defaults = findDefaultSelection(records, tech);
  const draft = records.get('draft', draftId);
  if (draft?.tech !== tech) {
    return defaults;
  }
  const [firstEntry] = keyedEntries(draft, 'material');
  return {
    printerId: draft.printerId ?? defaults.printerId,
    itemId: firstEntry?.[1].itemId ?? defaults.itemId,
  };
}

/** A lone filament of unknown type has nothing that a match could be based on. */
function isMatchable(filament: Filament, summary: PrintSummary): boolean {
  return filament.type !== null || filament.profileName !== null || summary.filaments.length > 1;
}

function collectNewMatches({ summary, printerName, edits }: ImportInput): Map<string, string> {
  const newMatches = new Map<string, string>();
  if (printerName !== null && edits.printerId !== undefined) {
    newMatches.set(buildPrinterMatchId(printerName), edits.printerId);
  }
  for (const filament of summary.filaments) {
    const itemId = edits.itemIdsBySlot[filament.slot];
    if (itemId !== undefined && isMatchable(filament, summary)) {
      newMatches.set(buildMaterialMatchId(filament), itemId);
    }
  }
  return newMatches;
}

function buildLine(
  records: Records,
  input: ImportInput,
  filament: Filament,
  fallbackItemId: string | null,
): ImportLine {
  const { summary, edits, tech } = input;
  const matchedId = isMatchable(filament, summary)
    ? matchMaterial(records, filament, summary.filaments, tech)
    : fallbackItemId;
  const itemId = edits.itemIdsBySlot[filament.slot] ?? matchedId;
  const { qty, source } = calculateQuantity(filament, {
    ...input,
    item: records.get('item', itemId),
  });
  const editedQty = edits.quantitiesBySlot[filament.slot];
  const isEdited = editedQty !== undefined;
  return {
    filament,
    itemId,
    qty: isEdited ? editedQty : qty,
    source,
    isEdited,
    isEstimate: filament.meshes.length > 0 && !isEdited,
  };
}

export function buildImportPreview(records: Records, input: ImportInput): ImportPreview {
  const { summary, printerName, tech, edits } = input;
  const fallback = findFallbackSelection(records, input);
  const filaments = summary.filaments.length > 0 ? summary.filaments : [createFilament()];
  const matchedPrinterId =
    printerName === null ? fallback.printerId : matchPrinter(records, printerName, tech);
  const statedSeconds = summary.seconds === null ? null : String(Math.round(summary.seconds));
  return {
    tech,
    printerId: edits.printerId ?? matchedPrinterId,
    seconds: edits.seconds === undefined ? statedSeconds : edits.seconds,
    lines: filaments.map(filament => buildLine(records, input, filament, fallback.itemId)),
    newMatches: collectNewMatches(input),
  };
}
