import type { Source } from '../records/calculationFields';
import { create, update, type Action } from '../records/change';
import { name as nameSchema } from '../records/field';
import { keyedEntries } from '../records/keyedEntries';
import { fieldsOf, latestStamp } from '../records/merge';
import type { Records } from '../records/records';
import { stampDevice } from '../records/stamp';
import { Refusal } from '../refusal';
import { blankCalculation, type Calculation } from './calculation';
import { buildNewCalculation } from './defaults';

const PREFILLED_FIELDS = /^(tech|printerId|source|material:.*)$/;

/** Returns true if `calculation` holds nothing but a technology, a printer and materials. */
export function isEmptyCalculation(calculation: Calculation): boolean {
  const blankFields: Record<string, unknown> = blankCalculation();
  const hasEditedField = Object.entries(calculation)
    .filter(([name]) => !PREFILLED_FIELDS.test(name))
    .some(([name, value]) => (value ?? null) !== (blankFields[name] ?? null));
  const hasMaterialQty = keyedEntries(calculation, 'material').some(
    ([, line]) => line.qty !== null,
  );
  return !hasEditedField && !hasMaterialQty;
}

/**
 * Returns the id of an empty draft that `deviceId` edited last. Empty drafts are reused, not
 * deleted, because a tombstone would discard an offline device's later edits.
 */
export function findReusableDraftId(records: Records, deviceId: string): string | undefined {
  return records
    .all('draft')
    .filter(draft => draft.source === null && stampDevice(latestStamp(draft)) === deviceId)
    .find(draft => isEmptyCalculation(fieldsOf(draft)))?.id;
}

/** Creates a draft from `fields`. The printer and the material default to the last used. */
export function createDraft(id: string, fields: Partial<Calculation> = {}): Action {
  return ({ records }) => [create('draft', id, buildNewCalculation(records, fields))];
}

/** Updates the draft `id` with `fields`, creating it on the first save. */
export function saveDraft(id: string, fields: Partial<Calculation>): Action {
  return context => {
    if (context.records.get('draft', id)) {
      return [update('draft', id, fields)];
    }
    return createDraft(id, fields)(context);
  };
}

/**
 * Copies `source` to the new record `target`. The copy names its source so that the server can
 * add the money fields for an author without "See money".
 */
export function copyCalculation(
  source: Source,
  target: Source,
  overrides: Partial<Calculation> = {},
): Action {
  return ({ records }) => {
    const original = records.get(source.kind, source.id);
    if (!original) {
      throw new Refusal('calculator:errors.deleted');
    }
    return [create(target.kind, target.id, { ...fieldsOf(original), ...overrides, source })];
  };
}

export function truncateName(name: string): string {
  return name.slice(0, nameSchema.maxLength ?? undefined);
}

/** Copies `source` within its kind. `name` is truncated to the maximum length. */
export function duplicateCalculation(source: Source, name: string): Action {
  return context => {
    const target = { kind: source.kind, id: context.newId() };
    return copyCalculation(source, target, { name: truncateName(name) })(context);
  };
}

/** Copies the draft `draftId` to a template, without its client. */
export function createTemplate(draftId: string, name: string): Action {
  return context => {
    const target: Source = { kind: 'template', id: context.newId() };
    const overrides = { name, clientId: null };
    return copyCalculation({ kind: 'draft', id: draftId }, target, overrides)(context);
  };
}
