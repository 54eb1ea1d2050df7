import fc from 'fast-check';
import { applyChange } from '@/domain/records/merge';
import { nextStamp } from '@/domain/records/stamp';

function buildChange(op, fields, time, deviceId = `device${time}`) {
  return { op, kind: 'client', id: 'c', fields, stamp: nextStamp(null, time, deviceId) };
}

const CREATION = buildChange('create', { name: 'original', phone: '' }, 1);
const applyChanges = changes =>
  [CREATION, ...changes].reduce((row, change) => applyChange(row, change, null), undefined);

test('the later stamp wins although it arrives first', () => {
  const row = applyChanges([
    buildChange('update', { name: 'late' }, 9),
    buildChange('update', { name: 'early' }, 5),
  ]);
  expect(row.name).toBe('late');
});

test('edits to different fields are both kept', () => {
  const row = applyChanges([
    buildChange('update', { name: 'Ada' }, 9),
    buildChange('update', { phone: '1' }, 5),
  ]);
  expect(row).toMatchObject({ name: 'Ada', phone: '1' });
});

test("a device's next edit wins after its clock is set back", () => {
  const row = applyChanges([
    buildChange('update', { name: 'first' }, 9, 'a'),
    buildChange('update', { name: 'second' }, 5, 'a'),
  ]);
  expect(row.name).toBe('second');
});

test('a second create changes nothing', () => {
  expect(applyChanges([buildChange('create', { name: 'duplicate' }, 9)]).name).toBe('original');
});

test.each(['update', 'create'])('a later %s does not clear a tombstone', op => {
  const row = applyChanges([buildChange('delete', {}, 2), buildChange(op, { name: 'back' }, 9)]);
  expect(row).toEqual({ id: 'c', created: CREATION.stamp, deleted: true });
});

test('updates from different devices commute', () => {
  const fields = fc.dictionary(fc.constantFrom('name', 'phone', 'email'), fc.string());
  const edits = fc.array(fc.tuple(fields, fc.integer({ min: 2, max: 6 })));
  fc.assert(
    fc.property(edits, list => {
      const updates = list.map(([values, time], index) =>
        buildChange('update', values, time, `d${index}`),
      );
      expect(applyChanges([...updates].reverse())).toEqual(applyChanges(updates));
    }),
  );
});
