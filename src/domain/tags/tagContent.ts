import { Refusal } from '../refusal';
import { anycubicCodec } from './formats/anycubic';
import { elegooCodec } from './formats/elegoo';
import { openPrintTagCodec } from './formats/openPrintTag';
import { tigerTagCodec } from './formats/tigerTag';
import { TAG_FORMATS, type SpoolData, type TagCodec, type TagFormat } from './spoolData';

export const CODECS: Record<TagFormat, TagCodec> = {
  openprinttag: openPrintTagCodec,
  anycubic: anycubicCodec,
  elegoo: elegooCodec,
  tigertag: tigerTagCodec,
};

export interface TagContent {
  format: TagFormat;
  spool: SpoolData;
}

/** `memory` starts at page 0. Throws a `Refusal` if it holds no readable spool. */
export function decodeTagContent(memory: Uint8Array): TagContent {
  const format = TAG_FORMATS.find(candidate => CODECS[candidate].hasMarker(memory));
  if (!format) {
    throw new Refusal('tags:errors.unknownFormat');
  }
  try {
    return { format, spool: CODECS[format].decodeSpool(memory) };
  } catch (error) {
    if (error instanceof RangeError) {
      throw new Refusal('tags:errors.damaged');
    }
    throw error;
  }
}

export function listWritableFormats(category: SpoolData['category']): TagFormat[] {
  return TAG_FORMATS.filter(format => category === 'filament' || CODECS[format].supportsResin);
}
