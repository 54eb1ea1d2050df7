import type { Change } from '@/domain/records/change';
import { KIND_NAMES, type AnyRow } from '@/domain/records/kinds';
import type { Records } from '@/domain/records/records';
import { i18next } from '.';
import type { Format } from './format';

interface TextContext {
  records: Records;
  format: Format;
}

export interface ChangeText {
  title: string;
  /** Empty if the record has no name. */
  recordName: string;
  enteredValues: { label: string; value: string }[];
}

const { t } = i18next;

/** Computed by the app rather than entered by the user. */
const DERIVED_FIELDS = [
  'content',
  'cost',
  'dataUri',
  'job',
  'price',
  'source',
  'statusAt',
  'placedAt',
];
const STATUS_FIELDS = ['status', 'from', 'to'];

function isReferenceField(field: string): boolean {
  return field.endsWith('Id') && field !== 'taxId';
}

function findRow(records: Records, id: unknown): AnyRow | undefined {
  const rows = KIND_NAMES.map(kind => records.get(kind, String(id)));
  return rows.find(row => row !== undefined) as AnyRow | undefined;
}

/** A record with no name of its own takes that of its item or order. */
function getRecordName(records: Records, fields: Record<string, unknown> | undefined): string {
  if (!fields) {
    return '';
  }
  if (typeof fields.name === 'string') {
    return fields.name;
  }
  if (fields.number !== undefined) {
    return t('sync:change.orderName', { number: fields.number });
  }
  return getRecordName(records, findRow(records, fields.itemId ?? fields.orderId));
}

/** A field with no translation is spelled out, e.g. `discountPct` as "Discount". */
function formatFieldLabel(field: string): string {
  const words = field
    .replace(/(Id|Pct)$/, '')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return t(`sync:fields.${field}`, {
    defaultValue: words.charAt(0).toUpperCase() + words.slice(1),
  });
}

function formatValue(context: TextContext, field: string, value: unknown): string {
  if (value === null || value === '') {
    return t('sync:change.empty');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'sync:change.yes' : 'sync:change.no');
  }
  if (typeof value === 'object') {
    const entries = Object.entries(value).filter(([, innerValue]) => innerValue !== null);
    return entries.map(([key, innerValue]) => formatValue(context, key, innerValue)).join(', ');
  }
  if (isReferenceField(field)) {
    return getRecordName(context.records, findRow(context.records, value));
  }
  if (typeof value === 'number' && /^at$|At$/.test(field)) {
    return context.format.date(value, 'dateTime');
  }
  if (STATUS_FIELDS.includes(field)) {
    return t(`orders:status.${value}`, { defaultValue: String(value) });
  }
  if (field === 'seconds') {
    return context.format.duration(String(value));
  }
  return /^pct$|Pct$/.test(field) ? `${value}%` : String(value);
}

/** Describes `change` for the sync page. Works for any kind in the record table. */
export function describeChange(context: TextContext, { op, kind, id, fields }: Change): ChangeText {
  const kindName = t(`sync:kinds.${kind}`, { defaultValue: t('sync:kinds.other') });
  const enteredValues = Object.entries(fields).flatMap(([storedName, rawValue]) => {
    const [field = storedName] = storedName.split(':');
    const isUnsetDefault = op === 'create' && !rawValue;
    if (isUnsetDefault || DERIVED_FIELDS.includes(field)) {
      return [];
    }
    const value = formatValue(context, field, rawValue);
    return value === '' ? [] : { label: formatFieldLabel(field), value };
  });
  return {
    title: t(`sync:change.${op}`, { kind: kindName }),
    recordName: getRecordName(context.records, { ...context.records.get(kind, id), ...fields }),
    enteredValues,
  };
}
