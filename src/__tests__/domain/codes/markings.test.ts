import { attachMarking, detachMarking, findMarkingTarget } from '@/domain/codes/markings';
import { update } from '@/domain/records/change';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { item, order } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const CODE = { gtin: '04600000012346', serial: 'Ab3/"%', raw: 'scan' };
const VASE = { kind: 'item', id: 'vase' };
const LAMP = { kind: 'item', id: 'lamp' };
const FIRST_ORDER = { kind: 'order', id: 'first' };
const SECOND_ORDER = { kind: 'order', id: 'second' };
const RECORDS = [
  item('pla'),
  item('vase', { category: 'finished' }),
  item('lamp', { category: 'finished' }),
  order('first', 1),
  order('second', 2),
];

async function openWithCodeOn(target) {
  const replica = await openReplica(RECORDS);
  await replica.commit(attachMarking(CODE, target));
  return replica;
}

test.each([
  [VASE, VASE, 'alreadyOnItem'],
  [VASE, LAMP, 'alreadyOnItem'],
  [FIRST_ORDER, FIRST_ORDER, 'alreadyOnOrder'],
  [FIRST_ORDER, SECOND_ORDER, 'alreadyOnOrder'],
  [FIRST_ORDER, VASE, 'alreadyOnOrder'],
])('a code on %j cannot be attached to %j', async (holder, target, errorKey) => {
  const replica = await openWithCodeOn(holder);
  const rescan = { ...CODE, raw: 'the same code from another reader' };
  await expect(replica.commit(attachMarking(rescan, target))).rejects.toThrow(errorKey);
});

test('a code on a finished good can go to the sale of that piece', async () => {
  const replica = await openWithCodeOn(VASE);
  await replica.commit(attachMarking(CODE, FIRST_ORDER));
  expect(replica.records.all('marking')).toMatchObject([{ itemId: 'vase', orderId: 'first' }]);
});

test('serials that differ only in case are different pieces', async () => {
  const replica = await openWithCodeOn(VASE);
  await replica.commit(attachMarking({ ...CODE, serial: CODE.serial.toLowerCase() }, VASE));
  expect(replica.records.all('marking')).toHaveLength(2);
});

test('a detached code can be attached elsewhere', async () => {
  const replica = await openWithCodeOn(VASE);
  await replica.commit(detachMarking(CODE, 'item'));
  await replica.commit(attachMarking(CODE, LAMP));
  expect(findMarkingTarget(replica.records, CODE)).toEqual(LAMP);
});

test('cancelling an order releases its codes', async () => {
  const replica = await openWithCodeOn(FIRST_ORDER);
  await replica.commit(() => [update('order', 'first', { status: 'cancelled' })]);
  await replica.commit(attachMarking(CODE, SECOND_ORDER));
  expect(findMarkingTarget(replica.records, CODE)).toEqual(SECOND_ORDER);
});

test('a material cannot hold a marking code', async () => {
  await expect(openWithCodeOn({ kind: 'item', id: 'pla' })).rejects.toThrow('invalidTarget');
});

test('two offline devices that attach one code end with the later attachment only', async () => {
  let currentTime = Date.UTC(2025, 0, 6);
  const workshop = memoryWorkshop({ now: () => currentTime });
  const owner = await workshop.join('owner');
  const coowner = await workshop.join('coowner');
  await owner.save(...RECORDS);
  await owner.sync();
  await coowner.sync();

  await owner.replica.commit(attachMarking(CODE, FIRST_ORDER));
  currentTime += 1000;
  await coowner.replica.commit(attachMarking(CODE, SECOND_ORDER));
  for (const device of [coowner, owner, coowner]) {
    await device.sync();
  }

  expect(owner.records.all('marking')).toMatchObject([{ orderId: 'second' }]);
  expect(coowner.records.all('marking')).toMatchObject([{ orderId: 'second' }]);
});
