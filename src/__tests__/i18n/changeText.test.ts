import { create, update } from '@/domain/records/change';
import { KIND_NAMES } from '@/domain/records/kinds';
import { describeChange } from '@/i18n/changeText';
import { formatFor } from '@/i18n/format';
import { client, order } from '../../../test/support/records';
import { buildSampleFields } from '../../../test/support/sampleRecords';
import { openReplica } from '../../../test/support/store';

let context;

beforeAll(async () => {
  const { records } = await openReplica([client('ada', { name: 'Ada' }), order('o1', 7)]);
  context = { records, format: formatFor({ tag: 'en-US', decimalMark: '.' }, 'USD') };
});

test.each([
  [update('order', 'o1', { clientId: 'ada' }), 'Client', 'Ada'],
  [update('order', 'o1', { status: 'inProgress' }), 'Status', 'In progress'],
  [update('order', 'o1', { deadline: null }), 'Deadline', 'Empty'],
  [update('client', 'ada', { discountPct: '12.5' }), 'Discount', '12.5%'],
  [update('payment', 'p1', { amount: '24.9' }), 'Amount', '$24.90'],
  [update('payment', 'p1', { amount: 'not a number' }), 'Amount', 'not a number'],
])('%j is shown as %s: %s', (change, label, value) => {
  expect(describeChange(context, change).enteredValues).toEqual([{ label, value }]);
});

test('a record with no name takes the name of its order', () => {
  expect(describeChange(context, create('payment', 'p1', { orderId: 'o1' })).recordName).toBe('#7');
});

test.each(KIND_NAMES)('every field of %s is shown as readable text', kind => {
  const description = describeChange(context, create(kind, 'id', buildSampleFields(kind)));

  expect(JSON.stringify(description)).not.toMatch(/\[object|undefined|NaN|sync:/);
});
