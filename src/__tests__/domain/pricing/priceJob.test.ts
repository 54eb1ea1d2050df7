import { priceJob } from '@/domain/pricing/priceJob';
import { buildFees, buildInput, serializeFigures } from '../../../../test/support/pricing';

const PERCENT_FEES = buildFees({ marketplacePct: '10', acquiringPct: '2' });

/** Prices a job that costs 100, by default at a markup of 50%. */
function priceSampleJob(fields) {
  const extras = [{ kind: 'delivery', amount: '100', per: 'order' }];
  return priceJob(buildInput({ extras, ...fields }));
}

const calculateFigures = fields => serializeFigures(priceSampleJob(fields).price);

test.each([
  ['share', { subtotal: '150', tax: '30', total: '150', fees: '18', profit: '2' }],
  ['included', { subtotal: '150', tax: '25', total: '150', fees: '18', profit: '7' }],
  ['added', { subtotal: '150', tax: '30', total: '180', fees: '21.6', profit: '28.4' }],
])('fees and a tax of the kind "%s" come out of the markup', (kind, expected) => {
  expect(calculateFigures({ fees: PERCENT_FEES, tax: { kind, pct: '20' } })).toMatchObject(
    expected,
  );
});

test.each([
  ['share', '200'], // 136 / 0.68
  ['included', '190.65'], // 136 / (1 / 1.2 − 0.12)
  ['added', '158.88'], // 136 / (1 − 0.12 × 1.2)
])('a target profit of 36 with a tax of the kind "%s" lists at %s', (kind, expected) => {
  const figures = calculateFigures({
    pricing: { mode: 'targetProfit', value: '36' },
    fees: PERCENT_FEES,
    tax: { kind, pct: '20' },
  });
  expect(figures.listUnitPrice).toBe(expected);
});

test('a target profit covers the fixed fees', () => {
  const figures = calculateFigures({
    quantity: 10,
    pricing: { mode: 'targetProfit', value: '20' },
    fees: buildFees({ feePerOrder: '1', feePerPiece: '0.2' }),
  });
  expect(figures).toMatchObject({ unitPrice: '12.3', fees: '3', profit: '20' });
});

test('a manual price below the cost gives a negative profit', () => {
  expect(calculateFigures({ pricing: { mode: 'manual', value: '80' } }).profit).toBe('-20');
});

test('a discount lowers the unit price and keeps the list price', () => {
  const expected = { listUnitPrice: '150', unitPrice: '135', profit: '35' };
  expect(calculateFigures({ discountPct: '10' })).toMatchObject(expected);
});

test.each([
  [0, '21', '147'],
  [2, '21.43', '150.01'],
  [3, '21.429', '150.003'],
])('with %i decimal places, seven pieces at %s make %s', (places, unitPrice, subtotal) => {
  expect(calculateFigures({ places, quantity: 7 })).toMatchObject({ unitPrice, subtotal });
});

describe.each(['markup', 'targetProfit', 'manual'])('in the mode %s', mode => {
  test.each([
    ['share', '75'],
    ['included', '80'],
    ['added', '80'],
  ])('a tax of 25 of the kind "%s" with a fee of %s keeps nothing', (kind, marketplacePct) => {
    const { problem } = priceSampleJob({
      pricing: { mode, value: '10' },
      fees: buildFees({ marketplacePct }),
      tax: { kind, pct: '25' },
    });
    expect(problem).toBe('nothingKept');
  });

  test('a blank value gives no price', () => {
    expect(priceSampleJob({ pricing: { mode, value: null } }).problem).toBe('noValue');
  });
});
