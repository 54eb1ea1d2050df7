import { KINDS } from '@/domain/records/kinds';

/** Matches every value that `buildSampleFields` puts in a money field of type string or number. */
export const SENTINEL_PATTERN = /73\.1937|73193719/;

const CANDIDATES = {
  plain: [
    1,
    '1',
    'en',
    'USD',
    '#000000',
    '2025-01-06',
    '00000000000001',
    'data:image/png;base64,AAAA',
  ],
  money: [73193719, '73.1937', '73193719', 'USD', '2025-01-06', 'data:image/png;base64,73193719'],
};

export const isMoneyField = field => field.mark === 'money' || field.mark === 'serverMoney';

function buildSampleValue(schema, candidates) {
  const { type, innerType, element, shape } = schema.def;
  switch (type) {
    case 'optional':
    case 'nullable':
      return buildSampleValue(innerType, candidates);
    case 'array':
      return [buildSampleValue(element, candidates)];
    case 'object':
      return Object.fromEntries(
        Object.entries(shape).map(([key, value]) => [key, buildSampleValue(value, candidates)]),
      );
    case 'enum':
      return schema.options[0];
    case 'boolean':
      return false;
  }
  const value = candidates.find(candidate => schema.safeParse(candidate).success);
  if (value === undefined) {
    throw new Error(`No entry of CANDIDATES satisfies a schema of type ${type}`);
  }
  return value;
}

/** Returns a valid value, derived from the record table, for each selected field of `kind`. */
export function buildSampleFields(kind, isSelected = () => true) {
  const entries = Object.entries(KINDS[kind].fields)
    .filter(([, field]) => isSelected(field))
    .map(([name, field]) => {
      const candidates = isMoneyField(field) ? CANDIDATES.money : CANDIDATES.plain;
      return [field.keyed ? `${name}:key` : name, buildSampleValue(field.schema, candidates)];
    });
  return Object.fromEntries(entries);
}

/** Returns a stored row with every field set, for `TestWorkshop.importRows`. */
export function buildSampleRow(kind, id, authorId) {
  return {
    kind,
    row: { id, created: '000000000000sample', by: authorId, ...buildSampleFields(kind) },
  };
}
