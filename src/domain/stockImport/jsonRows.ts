import { Refusal } from '../refusal';

// Spoolman nests spool → filament → vendor.
const MAX_DEPTH = 3;
const MAX_COLUMNS = 500;

const FENCE_OR_COMMENT_LINE = /^[ \t]*(```|#|\/\/|\/\*).*$/gm;
const JSON_START = /^(\[\s*[{\]]|\{)/;

/** Returns `text` without code fences and comment lines, or null if the rest is not JSON. */
export function extractJson(text: string): string | null {
  const json = text.trim().replace(FENCE_OR_COMMENT_LINE, '').trim();
  return JSON_START.test(json) ? json : null;
}

/** Flattens nested objects to dotted keys, the form of Spoolman's export. */
function flattenEntries(object: unknown, path: string[] = []): [key: string, cell: string][] {
  if (typeof object !== 'object' || object === null || path.length === MAX_DEPTH) {
    return [];
  }
  return Object.entries(object).flatMap(([key, value]) => {
    if (typeof value === 'object' && value !== null) {
      return flattenEntries(value, [...path, key]);
    }
    return [[[...path, key].join('.'), String(value ?? '')]];
  });
}

function parseJsonList(text: string): unknown[] {
  try {
    return [JSON.parse(text)].flat();
  } catch {
    throw new Refusal('stockImport:errors.invalidJson');
  }
}

/** Converts a JSON list of objects to a header and one row per object. */
export function parseJsonRows(text: string) {
  const objects = parseJsonList(text).map(object => new Map(flattenEntries(object)));
  const keys = new Set(objects.flatMap(object => [...object.keys()]));
  const headers = [...keys].slice(0, MAX_COLUMNS);
  return {
    headers,
    rows: objects.map(object => headers.map(header => object.get(header) ?? '')),
    firstRowNumber: 1,
  };
}
