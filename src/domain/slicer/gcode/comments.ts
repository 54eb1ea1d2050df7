import { strToU8 } from 'fflate';
import { decodeUtf8 } from '../../formats/bytes';
import { READ_LIMITS } from '../../formats/limits';
import { Metadata } from '../metadata';
import { createImageUri, selectLargestImage } from '../thumbnails';

// The characters before the semicolon are indentation or a byte order mark.
const COMMENT_LINE = /^[ \t\xef\xbb\xbf]{0,16};.*/gm;
const THUMBNAIL_MARKER = /^(?:thumbnail(?:_\w+)?|png|jpe?g) (begin|end)\b/i;
const INLINE_THUMBNAIL = /^thumbnail: ?data:image\/\w+;base64,/i;

/** Returns the text of each whole-line comment, without KISSlicer's and Kiri:Moto's decoration. */
export function extractComments(latin1Text: string): string[] {
  const lines = latin1Text.match(COMMENT_LINE) ?? [];
  return lines.map(line => {
    const decoded = /[\x80-\xff]/.test(line) ? decodeUtf8(strToU8(line, true)) : line;
    return decoded.trim().replace(/^[\s;>-]+| ---$/g, '');
  });
}

export function parseComments(comments: readonly string[]): Metadata {
  const metadata = new Metadata();
  // Bambu Studio and OrcaSlicer append a total to the line of another value.
  metadata.addLines(comments.flatMap(comment => comment.split(/; (?=total )/i)));
  return metadata;
}

export function findThumbnail(comments: readonly string[]): string | null {
  const images: string[] = [];
  let beginIndex: number | null = null;
  comments.forEach((comment, index) => {
    const marker = THUMBNAIL_MARKER.exec(comment)?.[1]?.toLowerCase();
    if (marker === 'begin') {
      beginIndex = index;
    } else if (marker === 'end' && beginIndex !== null) {
      images.push(comments.slice(beginIndex + 1, index).join(''));
      beginIndex = null;
    } else if (INLINE_THUMBNAIL.test(comment)) {
      images.push(comment.replace(INLINE_THUMBNAIL, ''));
    }
  });
  return selectLargestImage(images.map(createImageUri));
}

/** Returns the slots that tool change commands in `text` select, in ascending order. */
export function findSelectedSlots(text: string): number[] {
  const commands = text.match(/^[ \t]{0,16}T\d+\b/gm) ?? [];
  const slots = commands.map(command => Number(command.trim().slice(1)) + 1);
  // Bambu firmware uses T255 and T1000 as control codes.
  const validSlots = slots.filter(slot => slot <= READ_LIMITS.filamentCount);
  return Array.from(new Set(validSlots)).sort((a, b) => a - b);
}
