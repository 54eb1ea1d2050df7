import { calculateCost } from '@/domain/pricing/cost';
import { buildInput, buildStock, serializeFigures } from '../../../../test/support/pricing';

const PRINTER = {
  watts: '200',
  purchaseCost: '1000',
  lifetimeHours: '5000',
  upkeepPerHour: '0',
  seconds: '14400',
};
const TEN_PIECES_ON_THREE_PLATES = { quantity: 10, piecesPerPlate: 4 };

const calculateLines = fields => serializeFigures(calculateCost(buildInput(fields)));

test('every line of a full job follows its formula', () => {
  const lines = calculateLines({
    ...TEN_PIECES_ON_THREE_PLATES,
    materials: [{ itemId: 'pla', qty: '100' }],
    machines: [PRINTER],
    failurePct: '10',
    labor: [{ kind: 'operator', minutes: '10', rate: '18', per: 'plate' }],
    extras: [{ kind: 'consumables', amount: '0.15', per: 'piece' }],
  });

  expect(lines).toEqual({
    material: '5', // 100 g × 2.5 runs × 0.02
    electricity: '0.5', // 0.2 kW × 10 h × 0.25
    wear: '2', // 1000 / 5000 × 10 h
    failures: '0.83', // 7.50 × 0.1 / 0.9
    labor: '9', // 10 min × 3 plates × 18 / 60
    extras: '1.5',
    total: '18.83',
  });
});

test('material is drawn from the oldest batch first', () => {
  expect(calculateLines({ materials: [{ itemId: 'pla', qty: '1500' }] }).material).toBe('35');
});

test('two lines of one item do not both get its oldest batch', () => {
  const line = { itemId: 'pla', qty: '750' };
  expect(calculateLines({ materials: [line, line] }).material).toBe('35');
});

test('a shortage costs the newest price', () => {
  expect(calculateLines({ materials: [{ itemId: 'pla', qty: '2500' }] }).material).toBe('65');
});

test('an item without a priced batch makes the total unknown', () => {
  const lines = calculateLines({
    materials: [{ itemId: 'pla', qty: '100' }],
    getStock: () => buildStock([['1000', null]]),
  });
  expect(lines.total).toBeNull();
});

test('full plates charge the last plate whole', () => {
  const lines = calculateLines({
    ...TEN_PIECES_ON_THREE_PLATES,
    fullPlates: true,
    materials: [{ itemId: 'pla', qty: '100' }],
  });
  expect(lines.material).toBe('6');
});

test('upkeep adds to wear', () => {
  expect(calculateLines({ machines: [{ ...PRINTER, upkeepPerHour: '0.05' }] }).wear).toBe('1');
});

test('electricity is rounded once over all machines', () => {
  // Each machine costs 0.004.
  const machine = { ...PRINTER, watts: '16', seconds: '3600' };
  expect(calculateLines({ machines: [machine, machine] }).electricity).toBe('0.01');
});

test('labor is rounded line by line', () => {
  // Each line costs 0.1666….
  const line = { kind: 'operator', minutes: '1', rate: '10', per: 'order' };
  expect(calculateLines({ labor: [line, line] }).labor).toBe('0.34');
});

test.each([
  ['piece', '20'],
  ['plate', '6'],
  ['order', '2'],
])('an extra of 2 per %s costs %s for ten pieces on three plates', (per, expected) => {
  const extras = [{ kind: 'packaging', amount: '2', per }];
  expect(calculateLines({ ...TEN_PIECES_ON_THREE_PLATES, extras }).extras).toBe(expected);
});

test('an extra from stock costs its FIFO cost', () => {
  const lines = calculateLines({
    quantity: 3,
    extras: [{ kind: 'packaging', amount: null, per: 'piece', stock: { itemId: 'box', qty: '1' } }],
    getStock: () =>
      buildStock([
        ['2', '1'],
        ['10', '8'],
      ]),
  });
  expect(lines.extras).toBe('1.8');
});

test.each([
  ['electricity', { machines: [PRINTER], kwhPrice: null }],
  ['wear', { machines: [{ ...PRINTER, purchaseCost: null }] }],
  ['labor', { labor: [{ kind: 'painting', minutes: '5', rate: null, per: 'piece' }] }],
  ['extras', { extras: [{ kind: 'delivery', amount: null, per: 'order' }] }],
])('%s is reported as omitted when its rate is not set', (line, fields) => {
  expect(calculateCost(buildInput(fields)).omitted).toEqual([line]);
});

test('a tariff of 0 is not an omission', () => {
  expect(calculateCost(buildInput({ machines: [PRINTER], kwhPrice: '0' })).omitted).toEqual([]);
});
