import type { Fees, Job, Tax } from '../records/calculationFields';
import type { Records } from '../records/records';
import { moneyPlaces, settingsOf } from '../records/settings';
import { getStock } from '../stock/getStock';
import type { Calculation } from './calculation';
import type { PriceInput } from './priceJob';

export const DEFAULT_MARKUP_PCT = '50';
export const NO_TAX: Tax = { kind: 'share', pct: '0' };

/**
 * Adds the rates to `job`. Fields absent from `terms` default to those of its client, its
 * sales channel and the settings. A rate that is set nowhere is null.
 */
export function buildPriceInput(
  records: Records,
  job: Job,
  terms: Partial<Calculation>,
): PriceInput {
  const settings = settingsOf(records);
  const channel = records.get('channel', terms.channelId);
  const getFee = (name: keyof Fees) => terms[name] ?? channel?.fees[name] ?? '0';
  return {
    ...job,
    places: moneyPlaces(records),
    getStock: itemId => getStock(records, itemId),
    kwhPrice: settings.kwhPrice ?? null,
    failurePct: terms.failurePct ?? settings.failurePct ?? 0,
    machines: job.machines.map(({ machineId, seconds }) => {
      const machine = records.get('machine', machineId);
      return {
        seconds,
        watts: machine?.watts ?? 0,
        purchaseCost: machine?.purchaseCost ?? null,
        lifetimeHours: machine?.lifetimeHours ?? 1,
        upkeepPerHour: machine?.upkeepPerHour ?? 0,
      };
    }),
    labor: job.labor.map(line => ({
      ...line,
      rate: terms[`laborRate:${line.kind}`] ?? settings[`laborRate:${line.kind}`] ?? null,
    })),
    extras: job.extras.map(line => ({
      ...line,
      amount: terms[`extraAmount:${line.key}`] ?? null,
    })),
    fees: {
      marketplacePct: getFee('marketplacePct'),
      acquiringPct: getFee('acquiringPct'),
      feePerOrder: getFee('feePerOrder'),
      feePerPiece: getFee('feePerPiece'),
    },
    tax: terms.tax ?? settings.tax ?? NO_TAX,
    pricing: terms.pricing ?? {
      mode: 'markup',
      value: settings.markupPct ?? DEFAULT_MARKUP_PCT,
    },
    discountPct: terms.discountPct ?? records.get('client', terms.clientId)?.discountPct ?? 0,
  };
}
