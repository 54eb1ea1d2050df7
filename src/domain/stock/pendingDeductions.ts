import { exact, sum, type Decimal } from '../numbers/exact';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { isDeduction, listEntrySequence, type Entry } from './entry';
import { calculateJobDemand, type Demand } from './jobDemand';
import { isInFinishedGoods } from './productionRuns';
import { compareEntries } from './replay';

type OrderLine = Row<'orderLine'>;

/** The part of a line's demand for one item that no live deduction covers. */
export interface PendingDeduction extends Demand {
  entryId: string;
  line: OrderLine;
  /** The demand of `line` for the item at a quantity of 1. */
  pieceQty: Decimal;
  /** False if the previous generation was voided without `deductWhenReady`. */
  isAutomatic: boolean;
  /** A removed line's deduction of the same part, which this line takes over. */
  reusedEntry?: Entry;
}

/** Devices derive the same id, and a create is a no-op if it exists, so each applies once. */
export function getDeductionId(lineId: string, itemId: string, generation: number): string {
  return `${lineId}~${itemId}~${generation}`;
}

export function listLiveDeductions(records: Records, orderId: string): Entry[] {
  return records
    .where('entry', 'orderId', orderId)
    .filter(entry => isDeduction(entry) && !entry.voided);
}

function listPendingLineDeductions(records: Records, line: OrderLine): PendingDeduction[] {
  const liveDeductions = listLiveDeductions(records, line.orderId);
  const pieceDemand = calculateJobDemand({ ...line.job, quantity: 1 });
  return calculateJobDemand(line.job)
    .map(({ itemId, qty }) => {
      const deductedQuantities = liveDeductions
        .filter(entry => entry.lineId === line.id && entry.itemId === itemId)
        .map(entry => entry.plannedQty ?? entry.qty);
      const generations = listEntrySequence(records, index =>
        getDeductionId(line.id, itemId, index),
      );
      const latest = generations.at(-1);
      return {
        entryId: getDeductionId(line.id, itemId, generations.length),
        line,
        itemId,
        qty: qty.minus(sum(deductedQuantities)),
        pieceQty: pieceDemand.find(demand => demand.itemId === itemId)?.qty.toDecimal() ?? '0',
        isAutomatic: !latest?.voided || latest.deductWhenReady === true,
      };
    })
    .filter(({ qty }) => qty.isPositive());
}

/** Whether an order's `entry` belongs to no line, nor to finished goods made from a removed one. */
export function isUnassigned(records: Records, entry: Entry): boolean {
  return !records.get('orderLine', entry.lineId) && !isInFinishedGoods(records, entry);
}

/** A removed line keeps no job, so its part is recognized by the amount per piece or in total. */
function isSamePart(entry: Entry, deduction: PendingDeduction): boolean {
  if (entry.itemId !== deduction.itemId) {
    return false;
  }
  return entry.pieceQty === deduction.pieceQty || entry.plannedQty === deduction.qty.toDecimal();
}

/** Splits `deduction` into the entries that it takes out of `unassignedEntries` and a remainder. */
function takeOverEntries(
  deduction: PendingDeduction,
  unassignedEntries: Set<Entry>,
): PendingDeduction[] {
  const parts: PendingDeduction[] = [];
  let remainingQty = deduction.qty;
  for (const entry of unassignedEntries) {
    if (remainingQty.isPositive() && isSamePart(entry, deduction)) {
      const qty = exact(entry.plannedQty ?? entry.qty);
      parts.push({ ...deduction, qty, reusedEntry: entry });
      remainingQty = remainingQty.minus(qty);
      unassignedEntries.delete(entry);
    }
  }
  if (remainingQty.isPositive()) {
    parts.push({ ...deduction, qty: remainingQty });
  }
  return parts;
}

export function listPendingDeductions(records: Records, orderId: string): PendingDeduction[] {
  const deductions = records
    .where('orderLine', 'orderId', orderId)
    .flatMap(line => listPendingLineDeductions(records, line))
    .sort((a, b) => (a.entryId < b.entryId ? -1 : 1));

  // A price or quantity is changed by replacing the line, which must not deduct a second time.
  const unassignedEntries = new Set(
    listLiveDeductions(records, orderId)
      .filter(entry => isUnassigned(records, entry))
      .sort(compareEntries),
  );
  return deductions.flatMap(deduction => takeOverEntries(deduction, unassignedEntries));
}
