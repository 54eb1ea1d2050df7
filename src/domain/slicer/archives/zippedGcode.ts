import type { OpenedFile } from '../../files';
import { concatBytes } from '../../formats/bytes';
import { assertByteCount, assertPlateCount, READ_LIMITS } from '../../formats/limits';
import { scaleProgress, type ProgressListener } from '../../formats/progress';
import type { ZipArchive } from '../../formats/zipArchive';
import type { ZipEntry } from '../../formats/zipDirectory';
import { MAX_HEAD_BYTES, MAX_TAIL_BYTES } from '../gcode/ends';
import { readTextGcode } from '../gcode/textGcode';
import type { SlicerFile } from '../slicerFile';
import { parseOrdinal } from './configXml';
import { readThumbnail } from './optionalEntries';

/** A plate of a sliced 3MF, or the only G-code of a UFP. */
const GCODE_PATH = /^(?:metadata\/plate_(\d+)|3d\/model)\.gcode$/;

/** Deflate cannot seek, so this streams `entry` and retains the ranges that `readGcodeEnds` reads. */
async function bufferEnds(
  archive: ZipArchive,
  entry: ZipEntry,
  onProgress: ProgressListener,
): Promise<OpenedFile> {
  const chunks: Uint8Array[] = [];
  let offset = 0;
  await archive.streamEntry(entry, chunk => {
    const isInHead = offset < MAX_HEAD_BYTES;
    offset += chunk.length;
    const isInTail = offset >= entry.size - MAX_TAIL_BYTES;
    if (isInHead || isInTail) {
      chunks.push(chunk);
    }
    return onProgress(offset / entry.size);
  });
  const bytes = concatBytes(chunks);
  return {
    name: entry.path,
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
  };
}

/** Returns null if `archive` holds no G-code. */
export async function readZippedGcode(
  archive: ZipArchive,
  onProgress: ProgressListener,
): Promise<SlicerFile | null> {
  const entries = archive.entries.filter(entry => GCODE_PATH.test(entry.path) && entry.size > 0);
  if (entries.length === 0) {
    return null;
  }
  const totalBytes = entries.reduce((total, entry) => total + entry.size, 0);
  assertPlateCount(entries.length);
  assertByteCount(totalBytes, READ_LIMITS.streamedBytes);

  const result: SlicerFile = { tech: 'fdm', printerName: null, infillPct: null, plates: [] };
  for (const [index, entry] of entries.entries()) {
    const onEntryProgress = scaleProgress(
      onProgress,
      index / entries.length,
      (index + 1) / entries.length,
    );
    const gcode = await readTextGcode(await bufferEnds(archive, entry, onEntryProgress));
    const number = parseOrdinal(GCODE_PATH.exec(entry.path)?.[1]);
    const imageName = number === null ? 'thumbnail' : `plate_${number}`;
    const thumbnailUri = await readThumbnail(archive, `Metadata/${imageName}.png`);
    result.printerName ??= gcode.printerName;
    for (const plate of gcode.plates) {
      result.plates.push({
        ...plate,
        number: number ?? 1,
        thumbnailUri: thumbnailUri ?? plate.thumbnailUri,
      });
    }
  }
  result.plates.sort((a, b) => a.number - b.number);
  return result;
}
