import { importContacts } from '@/domain/clients/contacts';
import { client } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

function buildContact(fields) {
  return { id: 'contact', name: 'Drone Shop', phones: [], emails: [], ...fields };
}

async function importAndListClients(existingClients, contacts) {
  const replica = await openReplica(existingClients);
  await replica.commit(context => importContacts(context, contacts.map(buildContact)));
  return replica.records.all('client');
}

test('a contact becomes a client with its first phone number and e-mail address', async () => {
  const contact = {
    name: ' Drone  Shop ',
    phones: ['\u202a+1 415 555 0132\u202c', '+1 415 555 0199'],
    emails: ['not an address', 'shop@example.com'],
  };
  expect(await importAndListClients([], [contact])).toMatchObject([
    { name: 'Drone Shop', phone: '+1 415 555 0132', email: 'shop@example.com' },
  ]);
});

test.each([
  ['another spacing', { phone: '+1 415 555 0132' }, { phones: ['+1(415)555-0132'] }],
  ['no calling code', { phone: '+44 7700 900123' }, { phones: ['07700 900123'] }],
  ['the trunk prefix 8', { phone: '+370 600 00123' }, { phones: ['8 600 00123'] }],
  ['its second number', { phone: '415 555 0132' }, { phones: ['415 555 0199', '4155550132'] }],
  ['an e-mail in another case', { email: 'shop@example.com' }, { emails: ['Shop@Example.com'] }],
  ['the name of a client without details', { name: 'drone shop' }, { phones: ['415 555 0132'] }],
  ['only the name', { name: 'Drone Shop', phone: '415 555 0132' }, {}],
  [
    "an archived client's number",
    { phone: '415 555 0132', archived: true },
    { phones: ['415 555 0132'] },
  ],
])('an existing client is not duplicated by a contact with %s', async (_title, fields, contact) => {
  expect(await importAndListClients([client('existing', fields)], [contact])).toHaveLength(1);
});

test.each([
  [
    'the same name but another number',
    { name: 'Drone Shop', phone: '415 555 0132' },
    '415 555 0199',
  ],
  ['another area code', { phone: '415 555 0132' }, '310 555 0132'],
  ['another calling code', { phone: '+1 415 555 0132' }, '+49 415 555 0132'],
])('a contact with %s is a new client', async (_title, fields, phone) => {
  expect(
    await importAndListClients([client('existing', fields)], [{ phones: [phone] }]),
  ).toHaveLength(2);
});

test('of two entries for one person, the one with more details is imported', async () => {
  const contacts = [
    { name: 'Drone Shop SIM', phones: ['4155550132'] },
    { phones: ['+1 415 555 0132'], emails: ['shop@example.com'] },
  ];
  expect(await importAndListClients([], contacts)).toMatchObject([{ name: 'Drone Shop' }]);
});

test('a contact without a name is named by its number', async () => {
  expect(await importAndListClients([], [{ name: '', phones: ['415 555 0132'] }])).toMatchObject([
    { name: '415 555 0132' },
  ]);
});

test('an empty contact is skipped', async () => {
  expect(await importAndListClients([], [{ name: ' ' }])).toEqual([]);
});

test('a name longer than the field allows is truncated', async () => {
  const [imported] = await importAndListClients([], [{ name: 'x'.repeat(500) }]);
  expect(imported.name).toHaveLength(200);
});
