import { hasAnySection, type Access } from '../access/sections';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { findLabelledItem, parseLabelCode, parseSpoolmanCode, type LabelTarget } from './labels';
import { parseMarkingCode, type MarkingCode } from './markingCode';

/** The limit of the stored `raw` field. No supported code is longer. */
const MAX_CODE_LENGTH = 300;
const TARGET_SECTIONS = { item: 'stock', order: 'orders' } as const;

type Scan = { type: 'label'; target: LabelTarget } | { type: 'marking'; code: MarkingCode };

function findLabelTarget(records: Records, text: string): LabelTarget | null {
  const labelId = parseSpoolmanCode(text);
  if (labelId === null) {
    return parseLabelCode(text);
  }
  const item = findLabelledItem(records, labelId);
  if (!item) {
    throw new Refusal('scanner:errors.spoolNotImported');
  }
  return { kind: 'item', id: item.id };
}

/** Throws a `Refusal` unless `scannedText` is a marking code or a label that `access` may open. */
export function resolveScan(records: Records, access: Access, scannedText: string): Scan {
  const text = scannedText.trim();
  if (text.length > MAX_CODE_LENGTH) {
    throw new Refusal('scanner:errors.unknownCode');
  }
  const code = parseMarkingCode(text);
  if (code) {
    return { type: 'marking', code };
  }
  const target = findLabelTarget(records, text);
  if (!target) {
    throw new Refusal('scanner:errors.unknownCode');
  }
  if (!hasAnySection(access, [TARGET_SECTIONS[target.kind]])) {
    throw new Refusal(`scanner:errors.notAllowed.${target.kind}`);
  }
  if (!records.get(target.kind, target.id)) {
    throw new Refusal(`scanner:errors.notFound.${target.kind}`);
  }
  return { type: 'label', target };
}
