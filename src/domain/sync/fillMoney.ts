import { isFreeOfMoney } from '../access/reading';
import { buildClientPatch, type CalculationPatch } from '../pricing/edits';
import { freezeMoney, UNSET_PRICING } from '../pricing/freeze';
import { buildHiddenPricingPatch } from '../pricing/hiddenPricing';
import type { Change } from '../records/change';
import type { AnyRow, Fields } from '../records/kinds';
import { fieldsOf } from '../records/merge';
import type { Records } from '../records/records';

type Values = Record<string, unknown>;

function copySourceMoney(records: Records, { source }: Fields<'draft'>): Values {
  if (!source) {
    return {};
  }
  const original = records.get(source.kind, source.id);
  if (!original) {
    return { pricing: UNSET_PRICING };
  }
  return Object.fromEntries(
    Object.entries(fieldsOf(original)).filter(([name]) => !isFreeOfMoney('draft', name)),
  );
}

/** True for a record that was queued without "See money", whatever its author's role is now. */
export function isCreatedWithoutMoney({ op, kind, fields }: Change): boolean {
  return op === 'create' && Object.keys(fields).every(name => isFreeOfMoney(kind, name));
}

/** Returns the money fields that `change` would hold if its author had "See money". */
export function deriveMoneyFields(
  records: Records,
  change: Change,
  row: AnyRow | undefined,
): Values {
  const { kind, op, fields } = change;
  if (op === 'create' && (kind === 'draft' || kind === 'template')) {
    return copySourceMoney(records, fields as Fields<'draft'>);
  }
  if (kind === 'draft') {
    const draft = records.get('draft', change.id);
    const patch = fields as CalculationPatch;
    return {
      ...(patch.clientId ? buildClientPatch(records, patch.clientId) : {}),
      ...(draft ? buildHiddenPricingPatch(records, draft, patch) : {}),
    };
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
