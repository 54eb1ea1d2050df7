import { replayLedger } from '@/domain/stock/replay';

/** Returns the stock after `receipts`, given as `[qty, paid]` from oldest to newest. */
export function buildStock(receipts, decimalPlaces = 2) {
  const entries = receipts.map(([qty, paid], index) => ({
    id: `receipt${index}`,
    created: '',
    type: 'receipt',
    at: index,
    qty,
    paid,
  }));
  return replayLedger(entries, decimalPlaces);
}

export function buildFees(fees = {}) {
  return { marketplacePct: '0', acquiringPct: '0', feePerOrder: '0', feePerPiece: '0', ...fees };
}

/** Returns one piece with no lines, fees or tax. Every item has 1 kg at 20 and 1 kg at 30. */
export function buildInput(fields = {}) {
  return {
    places: 2,
    quantity: 1,
    piecesPerPlate: 1,
    fullPlates: false,
    kwhPrice: '0.25',
    failurePct: '0',
    materials: [],
    machines: [],
    labor: [],
    extras: [],
    getStock: () =>
      buildStock([
        ['1000', '20'],
        ['1000', '30'],
      ]),
    fees: buildFees(),
    tax: { kind: 'share', pct: '0' },
    pricing: { mode: 'markup', value: '50' },
    discountPct: '0',
    ...fields,
  };
}

/** Returns the `Exact` and null properties of `figures`, the former as decimal strings. */
export function serializeFigures(figures) {
  return Object.fromEntries(
    Object.entries(figures)
      .filter(([, value]) => value === null || value.toDecimal)
      .map(([name, value]) => [name, value?.toDecimal() ?? null]),
  );
}
