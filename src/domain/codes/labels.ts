import type { Records } from '../records/records';

export interface LabelTarget {
  kind: 'item' | 'order';
  id: string;
}

const OWN_LABEL = /^layerworth:\/\/(items|orders)\/([\w~-]+)$/i;
const SPOOLMAN_URI = /^web\+spoolman:([sf])-(\d+)$/i;
const SPOOLMAN_URL = /\/(spool|filament)\/show\/(\d+)\/?(?:[?#].*)?$/i;

/** Returns the deep link in a QR label. Printed labels outlive releases: keep it readable. */
export function formatLabelCode({ kind, id }: LabelTarget): string {
  return kind === 'item' ? `layerworth://items/${id}` : `layerworth://orders/${id}`;
}

export function parseLabelCode(text: string): LabelTarget | null {
  const [, section, id] = OWN_LABEL.exec(text) ?? [];
  if (!section || !id) {
    return null;
  }
  return { kind: section.toLowerCase() === 'items' ? 'item' : 'order', id };
}

export function buildSpoolmanLabelId(entity: 'spool' | 'filament', spoolmanId: number): string {
  return `spoolman-${entity.charAt(0)}-${spoolmanId}`;
}

/** Returns the id of the `label` record for a scanned Spoolman label. */
export function parseSpoolmanCode(text: string): string | null {
  const [, entity, number] = SPOOLMAN_URI.exec(text) ?? SPOOLMAN_URL.exec(text) ?? [];
  if (!entity || !number) {
    return null;
  }
  return buildSpoolmanLabelId(/^s/i.test(entity) ? 'spool' : 'filament', Number(number));
}

/** Returns the item that the `label` record `labelId` points to, if both exist. */
export function findLabelledItem(records: Records, labelId: string) {
  return records.get('item', records.get('label', labelId)?.itemId);
}
