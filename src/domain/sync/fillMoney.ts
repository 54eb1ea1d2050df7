import { isFreeOfMoney } from '../access/reading';
import { freezeMoney } from '../pricing/freeze';
import type { Change } from '../records/change';
import type { AnyRow, Fields } from '../records/kinds';
import { fieldsOf } from '../records/merge';
import type { Records } from '../records/records';

type Values = Record<string, unknown>;

function copiedMoney(records: Records, { source }: Fields<'draft'>): Values {
  const original = source && records.get(source.kind, source.id);
  return Object.fromEntries(
    Object.entries(original ? fieldsOf(original) : {}).filter(
      ([name]) => !isFreeOfMoney('draft', name),
    ),
  );
}

/** The money that belongs to a change whose author cannot see any. */
export function missingMoney(records: Records, change: Change, row: AnyRow | undefined): Values {
  const { kind, op, fields } = change;
  if (op === 'create' && (kind === 'draft' || kind === 'template')) {
    return copiedMoney(records, fields as Fields<'draft'>);
  }
  if (kind === 'orderLine' && 'job' in fields) {
    const line = { ...row, ...fields } as Fields<'orderLine'>;
    return freezeMoney(records, line, records.get('order', line.orderId)?.clientId ?? null);
  }
  if (kind === 'production' && 'job' in fields) {
    const run = { ...row, ...fields } as Fields<'production'>;
    const quoted = records.get('orderLine', run.lineId)?.cost;
    return { cost: quoted ?? freezeMoney(records, run, null).cost };
  }
  return {};
}
