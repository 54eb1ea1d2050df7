import { sum, sumIfKnown, type Exact } from '../numbers/exact';
import { replayLedger } from '../stock/replay';
import { getReceiptAmounts, type ImportedSpool } from './spoolRow';

/** Returns the ledger value of what remains on `spool`, or null if it has no price. */
function calculateRemainingValue(spool: ImportedSpool, decimalPlaces: number): Exact | null {
  const receipt = {
    id: '',
    created: '',
    type: 'receipt',
    at: 0,
    ...getReceiptAmounts(spool),
  } as const;
  return replayLedger([receipt], decimalPlaces).valueLeft;
}

export function summarizeSpools(spools: readonly ImportedSpool[], decimalPlaces: number) {
  const sumRemaining = (unit: string) =>
    sum(spools.filter(spool => spool.item.unit === unit).map(spool => spool.remainingQty));
  return {
    filamentGrams: sumRemaining('g'),
    resinMl: sumRemaining('ml'),
    value: sumIfKnown(spools.map(spool => calculateRemainingValue(spool, decimalPlaces))),
    unpricedCount: spools.filter(spool => spool.totalPrice === null).length,
  };
}
