import { listClients, filterClients, searchClients } from '@/domain/clients/directory';
import { addClient } from '@/domain/clients/saveClient';
import { update } from '@/domain/records/change';
import { client } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const CLIENTS = [
  client('us', {
    name: 'Café Grün',
    phone: '+1 (415) 555-0132',
    email: 'Orders@example.com',
    category: 'Retail',
  }),
  client('uk', { name: 'Bike Repair', phone: '07700 900123', legalName: 'Spokes Ltd' }),
  client('ru', { name: 'Мастерская', phone: '+7 900 000-45-67', archived: true }),
];

function listIds(clients) {
  return clients.map(({ id }) => id);
}

test.each([
  ['cafe', ['us']],
  ['GRUN caf', ['us']],
  ['мастер', ['ru']],
  ['orders@EXAMPLE', ['us']],
  ['spokes', ['uk']],
  ['4155550132', ['us']],
  ['415 555 01 32', ['us']],
  ['415.555.0132', ['us']],
  ['+1-415-555', ['us']],
  ['\u202a+1 (415) 555\u20110132\u202c', ['us']],
  ['0132', ['us']],
  ['+44 7700 900123', ['uk']],
  ['+44 (0)7700 900 123', ['uk']],
  ['0044 7700 900123', ['uk']],
  ['8 (900) 000 45 67', ['ru']],
  ['+49 415 555 0132', []],
  ['nobody', []],
])('searching for "%s" finds %j', async (query, expectedIds) => {
  const { records } = await openReplica(CLIENTS);
  expect(listIds(searchClients(listClients(records), query))).toEqual(expectedIds);
});

test.each([
  [{ category: null, archived: false }, ['uk', 'us']],
  [{ category: 'retail', archived: false }, ['us']],
  [{ category: null, archived: true }, ['ru']],
])('the filter %j lists %j', async (filter, expectedIds) => {
  const { records } = await openReplica(CLIENTS);
  expect(listIds(filterClients(listClients(records), { ...filter, query: '' }))).toEqual(
    expectedIds,
  );
});

test('a renamed client moves to its new position', async () => {
  const replica = await openReplica([client('a'), client('b'), client('c')]);
  listClients(replica.records);

  await replica.commit(() => [update('client', 'a', { name: 'z' })]);

  expect(listIds(listClients(replica.records))).toEqual(['b', 'c', 'a']);
});

test('a category typed in another case joins the existing one', async () => {
  const replica = await openReplica(CLIENTS);
  await replica.commit(context =>
    addClient(context, 'new', { name: 'Shop', category: ' retail ' }),
  );
  expect(replica.records.get('client', 'new').category).toBe('Retail');
});
