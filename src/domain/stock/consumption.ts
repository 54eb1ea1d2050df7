import {
  exact,
  percent,
  QTY_PLACES,
  type Decimal,
  type Exact,
  type Numeric,
} from '../numbers/exact';
import type { Job } from '../records/calculationFields';
import { create, type Action } from '../records/change';
import { resolveEntryTime } from './entryTime';
import { calculateJobDemand, type Demand } from './jobDemand';

interface EntryDetails {
  day: string;
  note?: string;
  orderId?: string;
  lineId?: string;
}

interface NewEntry extends EntryDetails {
  type: 'use' | 'waste' | 'count';
  itemId: string;
  qty: Decimal;
  failedAtPct?: Decimal;
}

/** Logs a use, waste or count under a random id. */
export function logEntry({ day, note, ...fields }: NewEntry): Action {
  return ({ now, newId }) => [
    create('entry', newId(), {
      ...fields,
      note: note?.trim(),
      at: resolveEntryTime(fields.type, day, now),
      voided: false,
    }),
  ];
}

export function calculateFailedQty(plateQty: Numeric, failedAtPct: Numeric): Exact {
  return exact(plateQty).times(percent(failedAtPct)).round(QTY_PLACES);
}

/** Returns the materials on one plate of `job`, which is partial if the job is smaller than it. */
export function calculatePlateDemand(job: Job): Demand[] {
  const quantity = Math.min(job.quantity, job.piecesPerPlate);
  return calculateJobDemand({ ...job, quantity, extras: [] });
}

/** Logs `failedAtPct` percent of each material in `plateDemand` as waste. */
export function logFailedPrint(
  plateDemand: readonly Demand[],
  failedAtPct: Decimal,
  details: EntryDetails,
): Action {
  return context =>
    plateDemand.flatMap(({ itemId, qty: plateQty }) => {
      const qty = calculateFailedQty(plateQty, failedAtPct).toDecimal();
      return logEntry({ ...details, type: 'waste', itemId, qty, failedAtPct })(context);
    });
}

/** Returns the filament on `spoolCount` spools; negative if `grossGrams` is below their tare. */
export function calculateNetGrams(
  grossGrams: Numeric,
  emptySpoolGrams: Numeric,
  spoolCount: Numeric,
): Exact {
  return exact(grossGrams).minus(exact(emptySpoolGrams).times(spoolCount));
}
