import type { OpenedFile } from '../../files';
import { createDataView } from '../../formats/bytes';
import type { Metadata } from '../metadata';
import { readPrinterName } from '../settings';
import type { SlicerFile } from '../slicerFile';
import { extractComments, findSelectedSlots, findThumbnail, parseComments } from './comments';
import { readGcodeEnds } from './ends';
import { readFilaments } from './filaments';
import { readPrintSeconds } from './printTime';

const GX_HEADER = { magic: 'xgcode 1.0', size: 40, seconds: 28, rightMm: 32, leftMm: 36 };

export function summarizeGcode(
  metadata: Metadata,
  thumbnailUri: string | null,
  selectedSlots: readonly number[] = [],
): SlicerFile {
  const seconds = readPrintSeconds(metadata);
  const filaments = readFilaments(metadata, selectedSlots);
  return {
    tech: 'fdm',
    printerName: readPrinterName(metadata),
    infillPct: null,
    plates: [{ number: 1, seconds, filaments, thumbnailUri }],
  };
}

/** FlashPrint's .gx format puts its totals in a binary header before the G-code. */
function addGxTotals(metadata: Metadata, header: DataView): void {
  const rightMm = header.getUint32(GX_HEADER.rightMm, true);
  const leftMm = header.getUint32(GX_HEADER.leftMm, true);
  metadata.addValue('print time', String(header.getUint32(GX_HEADER.seconds, true)));
  metadata.addValue('filament used', `${rightMm}mm, ${leftMm}mm`);
}

export async function readTextGcode(file: OpenedFile): Promise<SlicerFile> {
  const text = await readGcodeEnds(file);
  const comments = extractComments(text);
  const metadata = parseComments(comments);
  if (text.startsWith(GX_HEADER.magic) && file.size >= GX_HEADER.size) {
    addGxTotals(metadata, createDataView(await file.read(0, GX_HEADER.size)));
  }
  return summarizeGcode(metadata, findThumbnail(comments), findSelectedSlots(text));
}
