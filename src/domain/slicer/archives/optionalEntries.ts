import { decodeLatin1 } from '../../formats/bytes';
import { READ_LIMITS } from '../../formats/limits';
import type { ZipArchive } from '../../formats/zipArchive';
import { Refusal } from '../../refusal';
import { extractComments, parseComments } from '../gcode/comments';
import { Metadata } from '../metadata';
import { encodeImage } from '../thumbnails';

/** Resolves to `fallback` if `result` fails on malformed content. I/O errors still reject. */
async function ignoreMalformed<Value>(result: Promise<Value>, fallback: Value): Promise<Value> {
  try {
    return await result;
  } catch (error) {
    if (error instanceof Refusal || error instanceof SyntaxError) {
      return fallback;
    }
    throw error;
  }
}

/** Returns null if the entry at `path` is missing, damaged or too large. */
export async function readThumbnail(
  archive: ZipArchive,
  path: string | undefined,
): Promise<string | null> {
  const entry = path === undefined ? undefined : archive.findEntry(path);
  if (!entry || entry.size > READ_LIMITS.thumbnailBytes) {
    return null;
  }
  return ignoreMalformed(archive.readBytes(entry).then(encodeImage), null);
}

async function parseProjectSettings(archive: ZipArchive): Promise<Metadata> {
  const prusaEntry = archive.findEntry('Metadata/Slic3r_PE.config');
  if (prusaEntry) {
    return parseComments(extractComments(decodeLatin1(await archive.readBytes(prusaEntry))));
  }
  const metadata = new Metadata();
  const bambuJson = await archive.readText('Metadata/project_settings.config');
  if (bambuJson === '') {
    return metadata;
  }
  for (const [key, value] of Object.entries(JSON.parse(bambuJson) ?? {})) {
    const slotValues = [value].flat().filter(slotValue => typeof slotValue !== 'object');
    metadata.addValue(key, slotValues.join(';'));
  }
  return metadata;
}

/** Returns the printer and filament profiles of a 3MF, or empty metadata if it has no valid ones. */
export function readProjectSettings(archive: ZipArchive): Promise<Metadata> {
  return ignoreMalformed(parseProjectSettings(archive), new Metadata());
}
