import { filterElements, getAttribute, type XmlElement } from '../../formats/xml';

/** Returns the value of the `<metadata key value>` child of `element` that has `key`. */
export function getConfigValue(element: XmlElement | undefined, key: string): string | undefined {
  const entries = filterElements(element?.children ?? [], 'metadata');
  const entry = entries.find(({ source }) => getAttribute(source, 'key') === key);
  return entry ? getAttribute(entry.source, 'value') : undefined;
}

/** Parses a plate or slot number. Returns null for 0, which means "inherit". */
export function parseOrdinal(text: string | undefined): number | null {
  return text !== undefined && /^[1-9]\d{0,3}$/.test(text) ? Number(text) : null;
}
