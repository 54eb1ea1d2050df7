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
const ENUM_FIELDS = ['category', 'kind', 'mode', 'state', 'type'];
const AMOUNT_FIELD_PATTERN =
  /^(amount|paid|shipping|upkeepPerHour)$|^feePer|(Amount|Cost|Price|Rate)$/;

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

function convertToSentenceCase(camelCase: string): string {
  const words = camelCase.replace(
    /([a-z])([A-Z])/g,
    (_match, last, first) => `${last} ${first.toLowerCase()}`,
  );
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A field with no translation is spelled out, e.g. `discountPct` as "Discount". */
function formatFieldLabel(field: string): string {
  const defaultValue = convertToSentenceCase(field.replace(/(Id|Pct)$/, ''));
  return t(`sync:fields.${field}`, { defaultValue });
}

function formatScalar({ records, format }: TextContext, field: string, value: string): string {
  if (isReferenceField(field)) {
    return getRecordName(records, findRow(records, value));
  }
  if (STATUS_FIELDS.includes(field)) {
    return t(`orders:status.${value}`, { defaultValue: value });
  }
  if (ENUM_FIELDS.includes(field)) {
    return convertToSentenceCase(value);
  }
  // A change that was refused as invalid can hold any text in a numeric field.
  if (!/^\d{1,15}(\.\d+)?$/.test(value)) {
    return value;
  }
  if (/^at$|At$/.test(field)) {
    return format.date(Number(value), 'dateTime');
  }
  if (AMOUNT_FIELD_PATTERN.test(field)) {
    return format.rate(value);
  }
  if (/^pct$|Pct$/.test(field)) {
    return format.percent(value, 4);
  }
  return field === 'seconds' ? format.duration(value) : value;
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
  return formatScalar(context, field, String(value));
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
