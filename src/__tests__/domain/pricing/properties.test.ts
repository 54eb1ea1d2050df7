import fc from 'fast-check';
import { exact, sum } from '@/domain/numbers/exact';
import { calculatePrice } from '@/domain/pricing/price';
import { priceJob } from '@/domain/pricing/priceJob';
import { findMinimumListPrice } from '@/domain/pricing/profit';
import { COST_LINES } from '@/domain/pricing/quote';
import { PER_KINDS, PRICING_MODES, TAX_KINDS } from '@/domain/records/calculationFields';
import { buildStock } from '../../../../test/support/pricing';

/** Generates decimal strings from 0 to `max` in steps of 0.001. */
const generateDecimal = max => fc.nat(max * 1000).map(count => exact(count).over(1000).toDecimal());
const generateLines = fields => fc.array(fc.record(fields), { maxLength: 3 });

const perArbitrary = fc.constantFrom(...PER_KINDS);
const inputArbitrary = fc
  .record({
    places: fc.constantFrom(0, 2, 3),
    quantity: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 200 })),
    piecesPerPlate: fc.integer({ min: 1, max: 12 }),
    fullPlates: fc.boolean(),
    kwhPrice: generateDecimal(2),
    failurePct: generateDecimal(60),
    receipts: fc.array(fc.tuple(fc.integer({ min: 1, max: 3000 }), generateDecimal(90)), {
      minLength: 1,
    }),
    materials: generateLines({ itemId: fc.constantFrom('pla', 'petg'), qty: generateDecimal(500) }),
    machines: generateLines({
      watts: generateDecimal(900),
      purchaseCost: generateDecimal(5000),
      lifetimeHours: fc.integer({ min: 1, max: 20_000 }),
      upkeepPerHour: generateDecimal(1),
      seconds: fc.nat(200_000),
    }),
    labor: generateLines({
      minutes: generateDecimal(90),
      rate: generateDecimal(60),
      per: perArbitrary,
    }),
    extras: generateLines({ amount: generateDecimal(20), per: perArbitrary }),
    fees: fc.record({
      marketplacePct: generateDecimal(45),
      acquiringPct: generateDecimal(15),
      feePerOrder: generateDecimal(1),
      feePerPiece: generateDecimal(1),
    }),
    tax: fc.record({ kind: fc.constantFrom(...TAX_KINDS), pct: generateDecimal(30) }),
    pricing: fc.record({ mode: fc.constantFrom(...PRICING_MODES), value: generateDecimal(300) }),
    discountPct: generateDecimal(60),
  })
  .map(input => ({ ...input, getStock: () => buildStock(input.receipts, input.places) }));

/** Sums `amounts` as they are displayed, each rounded to the currency of `input`. */
function sumAsDisplayed(amounts, input) {
  return sum(amounts.map(amount => amount.toFixed(input.places))).toDecimal();
}

test('the displayed lines sum to the cost', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const { cost } = priceJob(input);
      const lineAmounts = COST_LINES.map(line => cost[line]);
      expect(sumAsDisplayed(lineAmounts, input)).toBe(cost.total.toDecimal());
    }),
  );
});

test('the displayed parts of the working sum to the cost', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const { working, failures, total } = priceJob(input).cost;
      const partAmounts = [
        ...working.materials.map(line => line.taking.cost),
        ...working.machines.flatMap(line => [line.electricity, line.wear]),
        ...[...working.labor, ...working.extras].map(line => line.cost),
        failures,
      ];
      expect(sumAsDisplayed(partAmounts, input)).toBe(total.toDecimal());
    }),
  );
});

test('the displayed cost, fees, tax and profit sum to the total', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const { cost, price } = priceJob(input);
      const partAmounts = [cost.total, price.fees, price.tax, price.profit];
      expect(sumAsDisplayed(partAmounts, input)).toBe(price.total.toDecimal());
    }),
  );
});

test('a target profit is met within rounding', () => {
  fc.assert(
    fc.property(inputArbitrary, generateDecimal(500), (input, targetProfit) => {
      const pricing = { mode: 'targetProfit', value: targetProfit };
      const { profit } = priceJob({ ...input, pricing, discountPct: '0' }).price;
      const errorUnits = profit.minus(targetProfit).times(10 ** input.places);
      // Half a minor unit for each piece, for the tax and for each percent fee.
      const toleranceUnits = (input.quantity + 3) / 2;
      expect(Math.abs(errorUnits.toNumber())).toBeLessThanOrEqual(toleranceUnits);
    }),
  );
});

/** The reference implementation: tries every list price from 0 upwards. */
function scanListPrices(profit, cost, terms) {
  const minorUnit = exact(1).over(10 ** terms.places);
  let listPrice = exact(0);
  while (calculatePrice(listPrice, cost, terms).profit.compare(profit) < 0) {
    listPrice = listPrice.plus(minorUnit);
  }
  return listPrice;
}

test('"Keep my profit" finds the smallest list price that earns the profit', () => {
  fc.assert(
    fc.property(inputArbitrary, fc.nat(500), fc.nat(500), (terms, costUnits, profitUnits) => {
      const cost = exact(costUnits).over(10 ** terms.places);
      const profit = exact(profitUnits).over(10 ** terms.places);
      const expected = scanListPrices(profit, cost, terms).toDecimal();
      expect(findMinimumListPrice(profit, cost, terms).toDecimal()).toBe(expected);
    }),
  );
});
