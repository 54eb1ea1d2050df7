import { exact } from '@/domain/numbers/exact';
import { fieldOf } from '@/domain/records/validate';
import { generateWorkshop } from '../../dev/workshops/generate';

const AMOUNT_FACTOR = 1_000_000;
const NAME_SUFFIX = ' with a very long name, Donaudampfschifffahrtsgesellschaftskapitän edition';

function scaleAmounts(value, key) {
  if (typeof value === 'string') {
    const isAmount = /^[\d.]+$/.test(value) && !/pct$/i.test(key);
    return isAmount ? exact(value).times(AMOUNT_FACTOR).toDecimal() : value;
  }
  if (Array.isArray(value)) {
    return value.map(element => scaleAmounts(element, key));
  }
  return value && typeof value === 'object' ? mapValues(value, scaleAmounts) : value;
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function enlargeRow(kind, row) {
  return mapValues(row, (value, key) => {
    if (key === 'name') {
      return value + NAME_SUFFIX;
    }
    if (key === 'currency') {
      return 'UZS';
    }
    return fieldOf(kind, key)?.mark === 'money' ? scaleAmounts(value, key) : value;
  });
}

/** The sample workshop with long names, and amounts of up to ten digits in a currency with no symbol. */
export function generateOversizedRows() {
  const rows = generateWorkshop('sample', 1, Date.now());
  return rows.map(({ kind, row }) => ({ kind, row: enlargeRow(kind, row) }));
}
