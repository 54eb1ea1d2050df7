import fc from 'fast-check';
import { exact, sum } from '@/domain/numbers/exact';
import { getLotQtyLeft } from '@/domain/stock/queue';
import { replayLedger } from '@/domain/stock/replay';

const createDecimalArbitrary = (min, max, scale) =>
  fc.integer({ min, max }).map(value => exact(value).over(scale).toDecimal());

const decimalPlacesArbitrary = fc.constantFrom(0, 2, 3);

// Few distinct timestamps and stamps, so that every tie-break of the replay order is exercised.
const ledgerArbitrary = fc
  .array(
    fc.record({
      type: fc.constantFrom('receipt', 'receipt', 'use', 'use', 'waste', 'count'),
      qty: createDecimalArbitrary(1, 20_000_000, 10_000),
      at: fc.integer({ min: 0, max: 12 }),
      created: fc.constantFrom('a', 'b', 'c'),
      paid: fc.option(createDecimalArbitrary(0, 100_000, 1000)),
      shipping: fc.option(createDecimalArbitrary(0, 2000, 100)),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map(entries => entries.map((entry, index) => ({ ...entry, id: `e${index}` })));

const listBatches = stock => stock.movements.flatMap(({ received }) => received ?? []);
const listTakings = stock => stock.movements.flatMap(({ taken }) => taken ?? []);

test('receipts and shortages equal uses plus the remainder, in quantity', () => {
  fc.assert(
    fc.property(ledgerArbitrary, entries => {
      const stock = replayLedger(entries, 2);
      const receivedQty = sum(listBatches(stock).map(batch => batch.size));
      const usedQty = sum(listTakings(stock).map(taking => taking.qty));
      expect(usedQty.plus(stock.qtyLeft).toDecimal()).toBe(
        receivedQty.plus(stock.shortage).toDecimal(),
      );
    }),
  );
});

test('receipts equal draws plus the remainder, to the cent', () => {
  fc.assert(
    fc.property(ledgerArbitrary, decimalPlacesArbitrary, (entries, decimalPlaces) => {
      fc.pre(entries.some(entry => entry.type === 'receipt' && entry.paid !== null));
      const stock = replayLedger(entries, decimalPlaces);
      const receivedCost = sum(listBatches(stock).map(batch => batch.total.round(decimalPlaces)));
      const draws = listTakings(stock).flatMap(taking => taking.draws);
      const drawnCost = sum(draws.map(draw => draw.cost));
      expect(drawnCost.plus(stock.valueLeft).toDecimal()).toBe(receivedCost.toDecimal());
    }),
  );
});

test('the remainders of the batches add up to the quantity left', () => {
  fc.assert(
    fc.property(ledgerArbitrary, entries => {
      const { lots, qtyLeft } = replayLedger(entries, 2);
      expect(sum(lots.map(getLotQtyLeft)).toDecimal()).toBe(qtyLeft.toDecimal());
    }),
  );
});

test('any arrival order of the same entries gives the same result', () => {
  const permutationsArbitrary = ledgerArbitrary.chain(entries =>
    fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
  );
  fc.assert(
    fc.property(permutationsArbitrary, ([entries, shuffledEntries]) => {
      expect(replayLedger(shuffledEntries, 2)).toEqual(replayLedger(entries, 2));
    }),
  );
});

test('stock is never negative', () => {
  fc.assert(
    fc.property(ledgerArbitrary, entries => {
      const { movements } = replayLedger(entries, 2);
      expect(movements.some(({ qtyAfter }) => qtyAfter.isNegative())).toBe(false);
    }),
  );
});

test('voiding an entry equals never having made it', () => {
  fc.assert(
    fc.property(ledgerArbitrary, ([firstEntry, ...otherEntries]) => {
      const withVoidedEntry = [{ ...firstEntry, voided: true }, ...otherEntries];
      expect(replayLedger(withVoidedEntry, 2)).toEqual(replayLedger(otherEntries, 2));
    }),
  );
});
