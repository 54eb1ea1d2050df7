import type { Change } from './change';
import { id, type Field } from './field';
import { KINDS, META_KEYS, type Kind, type KindSpec } from './kinds';

/** Looks a stored name up in the table; undefined if a newer version added it. */
export function fieldOf(kind: Kind, storedName: string): Field | undefined {
  const { fields }: KindSpec = KINDS[kind];
  const colon = storedName.indexOf(':');
  const field = fields[colon < 0 ? storedName : storedName.slice(0, colon)];
  return field?.mark && Boolean(field.keyed) === colon > 0 ? field : undefined;
}

export function isMoneyKind(kind: Kind): boolean {
  const { fields }: KindSpec = KINDS[kind];
  return Object.values(fields).every(field => field.mark === 'money');
}

const MAX_DEPTH = 8;

/** Firestore fails a whole batch over a nested array or a reserved key. */
function isStorable(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  return (
    depth < MAX_DEPTH &&
    Object.entries(value).every(
      ([key, inner]) =>
        /^[A-Za-z0-9][\w~-]{0,199}$/.test(key) &&
        !(Array.isArray(value) && Array.isArray(inner)) &&
        isStorable(inner, depth + 1),
    )
  );
}

function isValidField(kind: Kind, name: string, value: unknown): boolean {
  if (
    !/^[a-z][A-Za-z0-9]{0,39}(:[\w~-]{1,200})?$/.test(name) ||
    META_KEYS.includes(name) ||
    name in Object.prototype
  ) {
    return false;
  }
  const field = fieldOf(kind, name);
  if (!field) {
    return isStorable(value, 0);
  }
  return (field.keyed && value === null) || field.schema.safeParse(value).success;
}

function findMissingField({ kind, fields: values }: Change): string | undefined {
  const { fields }: KindSpec = KINDS[kind];
  const required = isMoneyKind(kind) ? 'money' : 'plain';
  return Object.entries(fields).find(
    ([name, field]) =>
      field.mark === required &&
      !field.keyed &&
      !(name in values) &&
      field.schema.def.type !== 'optional',
  )?.[0];
}

/** The name of the first field that is wrong or missing, if any. */
export function invalidField(change: Change): string | undefined {
  if (!id.safeParse(change.id).success) {
    return 'id';
  }
  return (
    Object.entries(change.fields).find(
      ([name, value]) => !isValidField(change.kind, name, value),
    )?.[0] ?? (change.op === 'create' ? findMissingField(change) : undefined)
  );
}
