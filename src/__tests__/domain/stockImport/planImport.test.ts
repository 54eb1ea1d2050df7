import { update } from '@/domain/records/change';
import { getStock } from '@/domain/stock/getStock';
import { calculateQtyOnOtherSpools, findLastPackSize } from '@/domain/stock/receipts';
import { planImport } from '@/domain/stockImport/planImport';
import { commitInBulk } from '@/store/commitInBulk';
import { entry, item } from '../../../../test/support/records';
import { parseImportText } from '../../../../test/support/stockImport';
import { openReplica } from '../../../../test/support/store';

const HEADER = 'Name,Weight,Price,Remaining,Date';
const NOW = Date.UTC(2026, 0, 1);

async function importRows(replica, rows, header = HEADER) {
  const { spools } = await parseImportText([header, ...rows].join('\n'));
  const receipts = planImport(replica.records, spools, NOW);
  await commitInBulk(
    replica,
    receipts.map(receipt => receipt.changes),
  );
  return receipts;
}

function getOnlyStock({ records }) {
  expect(records.all('item')).toHaveLength(1);
  return getStock(records, records.all('item')[0].id);
}

const listBatchPrices = replica =>
  getOnlyStock(replica).lots.map(lot => lot.batch.total.toNumber());

test('a part-used spool keeps its cost per gram', async () => {
  const replica = await openReplica();
  await importRows(replica, ['Jet,1000,25,400,']);
  const { qtyLeft, valueLeft } = getOnlyStock(replica);
  expect([qtyLeft.toNumber(), valueLeft.toNumber()]).toEqual([400, 10]);
});

test('spools of one material become its batches, oldest first', async () => {
  const replica = await openReplica();
  await importRows(replica, ['Jet,1000,30,,2025-06-01', 'JET ,1000,20,,2025-01-01']);
  expect(listBatchPrices(replica)).toEqual([20, 30]);
});

test('identical rows are separate spools', async () => {
  const replica = await openReplica();
  await importRows(replica, ['Jet,1000,20,,', 'Jet,1000,20,,']);
  expect(listBatchPrices(replica)).toEqual([20, 20]);
});

test.each([
  ['the same rows', ['Jet,1000,20,,', 'Jet,1000,30,500,']],
  ['the rows in another order', ['Jet,1000,30,500,', 'Jet,1000,20,,']],
  ['a later export with less remaining', ['Jet,1000,20,900,', 'Jet,1000,30,100,']],
])('importing %s again adds nothing', async (_, rows) => {
  const replica = await openReplica();
  await importRows(replica, ['Jet,1000,20,,', 'Jet,1000,30,500,']);
  expect(await importRows(replica, rows)).toEqual([]);
});

test('importing again after fixing a row adds only that row', async () => {
  const replica = await openReplica();
  await importRows(replica, ['Jet,1000,twenty,,', 'Jet,1000,30,,']);
  await importRows(replica, ['Jet,1000,20,,', 'Jet,1000,30,,']);
  expect(listBatchPrices(replica).sort()).toEqual([20, 30]);
});

describe('a row of three spools', () => {
  const importSpools = (replica, row) =>
    importRows(replica, [row], 'Name,Weight,Price,Spools,Left');

  test('has the pack size of one spool', async () => {
    const replica = await openReplica();
    await importSpools(replica, 'Jet,1000,20,3,');
    expect(findLastPackSize(getOnlyStock(replica))).toBe('1000');
  });

  test('keeps the other two when one is counted by scale', async () => {
    const replica = await openReplica();
    await importSpools(replica, 'Jet,1000,20,3,');
    expect(calculateQtyOnOtherSpools(getOnlyStock(replica)).toDecimal()).toBe('2000');
  });

  test.each([
    ['Jet,1000,20,2,', [3000, 60]],
    ['Jet,1000,20,4,', [4000, 80]],
    ['Jet,1000,20,4,3400', [4000, 80]],
  ])('that is imported twice more as %s leaves %j', async (row, expectedStock) => {
    const replica = await openReplica();
    await importSpools(replica, 'Jet,1000,20,3,');
    await importSpools(replica, row);
    await importSpools(replica, row);
    const { qtyLeft, valueLeft } = getOnlyStock(replica);
    expect([qtyLeft.toNumber(), valueLeft.toNumber()]).toEqual(expectedStock);
  });

  test('is not added again to a stored receipt without a pack count', async () => {
    const replica = await openReplica([
      item('Jet'),
      entry('import-2t8xs8nntwf44~0', 'Jet', 'receipt', '3000', { usedBefore: '0', paid: '60' }),
    ]);
    expect(await importSpools(replica, 'Jet,1000,20,3,2500')).toEqual([]);
  });
});

test.each([
  ['Black', 1],
  ['#ffffff', 2],
])('a row in %s beside a black item of its name makes %i items', async (color, expectedCount) => {
  const replica = await openReplica([item('pla', { name: 'PLA Black', color: '#1b1b1f' })]);
  await importRows(replica, [`PLA Black,1000,${color}`], 'Name,Weight,Color');
  expect(replica.records.all('item')).toHaveLength(expectedCount);
});

test('a voided receipt can be imported again', async () => {
  const replica = await openReplica();
  const [receipt] = await importRows(replica, ['Jet,1000,200,,']);
  await replica.commit(() => [update('entry', receipt.id, { voided: true })]);
  await importRows(replica, ['Jet,1000,20,,']);
  expect(listBatchPrices(replica)).toEqual([20]);
});

test('an import into an existing item does not reprice its past uses', async () => {
  const replica = await openReplica([
    item('Jet'),
    entry('r', 'Jet', 'receipt', '1000', { paid: '20' }),
    entry('u', 'Jet', 'use', '500'),
  ]);
  await importRows(replica, ['Jet,1000,90,,2020-01-01']);
  const use = getOnlyStock(replica).movements.find(movement => movement.entry.id === 'u');
  expect(use.taken.cost.toNumber()).toBe(10);
});

test('a Spoolman spool gets labels for its spool and filament ids', async () => {
  const replica = await openReplica();
  await importRows(
    replica,
    ['12,3,Jet,1000,0'],
    'id,filament.id,filament.name,initial_weight,used_weight',
  );
  expect(replica.records.all('label').map(label => label.code)).toEqual([
    'spoolman-s-12',
    'spoolman-f-3',
  ]);
});

test('receipt ids are stable across releases', async () => {
  const [receipt] = await importRows(await openReplica(), ['Jet,1000,20,,2025-01-01']);
  expect(receipt.id).toBe('import-3qi24c8bf6vjl~0');
});
