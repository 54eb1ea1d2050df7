import type { Fees, Job, Tax } from '../records/calculationFields';
import type { Records } from '../records/records';
import { moneyPlaces, settingsOf } from '../records/settings';
import { getStock } from '../stock/getStock';
import type { Calculation } from './calculation';
import type { PriceInput } from './priceJob';

export const DEFAULT_MARKUP_PCT = '50';
export const NO_TAX: Tax = { kind: 'share', pct: '0' };

/**
 * Puts money to a job. What `terms` leaves open comes from its client, its
 * sales channel and the workshop's settings.
 */
export function priceInputFor(records: Records, job: Job, terms: Partial<Calculation>): PriceInput {
  const settings = settingsOf(records);
  const channel = records.get('channel', terms.channelId);
  const fee = (name: keyof Fees) => terms[name] ?? channel?.fees[name] ?? '0';
  return {
    ...job,
    places: moneyPlaces(records),
    stockOf: itemId => getStock(records, itemId),
    kwhPrice: settings.kwhPrice ?? 0,
    failurePct: terms.failurePct ?? settings.failurePct ?? 0,
    machines: job.machines.map(({ machineId, seconds }) => {
      const machine = records.get('machine', machineId);
      return {
        seconds,
        watts: machine?.watts ?? 0,
        purchaseCost: machine?.purchaseCost ?? 0,
        lifetimeHours: machine?.lifetimeHours ?? 1,
        upkeepPerHour: machine?.upkeepPerHour ?? 0,
      };
    }),
    labor: job.labor.map(line => ({
      ...line,
      rate: terms[`laborRate:${line.kind}`] ?? settings[`laborRate:${line.kind}`] ?? 0,
    })),
    extras: job.extras.map(line => ({
      ...line,
      amount: terms[`extraAmount:${line.key}`] ?? 0,
    })),
    fees: {
      marketplacePct: fee('marketplacePct'),
      acquiringPct: fee('acquiringPct'),
      feePerOrder: fee('feePerOrder'),
      feePerPiece: fee('feePerPiece'),
    },
    tax: terms.tax ?? settings.tax ?? NO_TAX,
    pricing: terms.pricing ?? {
      mode: 'markup',
      value: settings.markupPct ?? DEFAULT_MARKUP_PCT,
    },
    discountPct: terms.discountPct ?? records.get('client', terms.clientId)?.discountPct ?? 0,
  };
}
