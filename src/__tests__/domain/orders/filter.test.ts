import {
  EMPTY_ORDER_FILTER,
  filterOrders,
  listColumnOrders,
  listOrders,
  searchOrders,
} from '@/domain/orders/filter';
import { isOverdue, listOrdersInProgress } from '@/domain/orders/schedule';
import { update } from '@/domain/records/change';
import { client, order, orderLine } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const TODAY = '2025-03-10';
const NOW = new Date(`${TODAY}T12:00:00`).getTime();
const WORKSHOP = [
  client('cafe', { name: 'Café Grün' }),
  order('late', 1, { deadline: '2025-03-09', color: 'red', clientId: 'cafe' }),
  order('undated', 2, { notes: 'Gift wrap' }),
  order('today', 3, { deadline: TODAY, color: 'red' }),
  order('nextWeek', 4, { deadline: '2025-03-17', status: 'printing' }),
  order('later', 5, { deadline: '2025-03-18' }),
  order('closed', 6, { deadline: '2025-03-01', status: 'delivered', clientId: 'cafe' }),
  orderLine('line', 'closed', { name: 'Spiral vase' }),
];

const getNumbers = orders => orders.map(({ number }) => number);

test.each([
  [{ status: 'printing' }, [4]],
  [{ color: 'red' }, [3, 1]],
  [{ clientId: 'cafe' }, [1, 6]],
  [{ clientId: 'cafe', color: 'red' }, [1]],
  [{ deadline: 'overdue' }, [1]],
  [{ deadline: 'today' }, [3]],
  [{ deadline: 'week' }, [4, 3]],
  [{ deadline: 'none' }, [2]],
])('the filter %j matches orders %j', async (filter, expected) => {
  const { records } = await openReplica(WORKSHOP);
  const orders = filterOrders(listOrders(records), { ...EMPTY_ORDER_FILTER, ...filter }, NOW);
  expect(getNumbers(orders)).toEqual(expected);
});

test.each([
  ['#4', [4]],
  ['cafe grun', [1, 6]],
  ['VASE cafe', [6]],
  ['wrap', [2]],
  ['missing', []],
])('a search for "%s" finds orders %j', async (query, expected) => {
  const { records } = await openReplica(WORKSHOP);
  expect(getNumbers(searchOrders(records, listOrders(records), query))).toEqual(expected);
});

test('a repeated search sees a renamed client', async () => {
  const replica = await openReplica(WORKSHOP);
  const findBakeryOrders = () =>
    searchOrders(replica.records, listOrders(replica.records), 'bakery');
  findBakeryOrders();
  await replica.commit(() => [update('client', 'cafe', { name: 'Bakery' })]);
  expect(getNumbers(findBakeryOrders())).toEqual([1, 6]);
});

test('an active column is sorted by deadline, with undated orders last', async () => {
  const { records } = await openReplica(WORKSHOP);
  expect(getNumbers(listColumnOrders(listOrders(records), 'new'))).toEqual([1, 3, 5, 2]);
});

test('orders in progress exclude closed orders', async () => {
  const { records } = await openReplica(WORKSHOP);
  expect(getNumbers(listOrdersInProgress(records))).toEqual([1, 3, 4, 5, 2]);
});

test.each([
  ['new', '2025-03-10T23:59:59', false],
  ['new', '2025-03-11T00:00:00', true],
  ['ready', '2025-03-11T00:00:00', true],
  ['delivered', '2025-03-11T00:00:00', false],
  ['cancelled', '2025-03-11T00:00:00', false],
])('a %s order due on March 10 is overdue at %s local time: %s', (status, localTime, expected) => {
  expect(isOverdue({ status, deadline: TODAY }, new Date(localTime).getTime())).toBe(expected);
});
