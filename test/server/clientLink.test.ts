import { readFileSync } from 'node:fs';
import {
  CREATE_CLIENT_LINK,
  GET_CLIENT_ORDER,
  REVOKE_CLIENT_LINK,
} from '@/domain/orders/clientLink';
import { create, remove } from '@/domain/records/change';
import { createWorkshop } from '../../dev/server/fixtures';
import { callFunction } from '../support/emulators';
import { CLIENT_BILLING, createTaxedLine } from '../support/orders';
import { client, order, T0 } from '../support/records';

async function requestToken({ owner, workshopId }, callable, orderId = 'order') {
  const { token } = await callFunction(owner, callable, { workshopId, orderId });
  return token;
}

async function createLinkedOrder() {
  const workshop = await createWorkshop();
  await workshop.saveChanges([
    client('client', CLIENT_BILLING),
    order('order', 7, { clientId: 'client', notes: 'Private note' }),
    createTaxedLine('line', 'order'),
    create('payment', 'tip', { orderId: 'order', kind: 'tip', amount: '5', at: T0 }),
  ]);
  return { workshop, token: await requestToken(workshop, CREATE_CLIENT_LINK) };
}

const fetchClientOrder = token => callFunction(null, GET_CLIENT_ORDER, { token });

test('the public function returns only the number, status, quote lines and total', async () => {
  const { token } = await createLinkedOrder();
  expect(await fetchClientOrder(token)).toEqual({
    order: {
      number: 7,
      status: 'new',
      quote: {
        currency: 'USD',
        lines: [
          {
            name: 'Camera mount',
            quantity: 4,
            price: { listUnitPrice: '25', discountPct: '10', unitPrice: '22.5', subtotal: '90' },
          },
        ],
        totals: {
          subtotal: '90',
          taxes: [{ kind: 'added', pct: '20', amount: '18' }],
          total: '108',
        },
      },
    },
  });
});

test('creating a link again returns the same token', async () => {
  const { workshop, token } = await createLinkedOrder();
  expect(await requestToken(workshop, CREATE_CLIENT_LINK)).toBe(token);
});

test('revoking returns a different token that works', async () => {
  const { workshop, token } = await createLinkedOrder();
  const newToken = await requestToken(workshop, REVOKE_CLIENT_LINK);
  expect(newToken).not.toBe(token);
  expect(await fetchClientOrder(newToken)).toMatchObject({ order: { number: 7 } });
});

test.each([
  ['it is revoked', workshop => requestToken(workshop, REVOKE_CLIENT_LINK)],
  ['its order is deleted', workshop => workshop.saveChanges([remove('order', 'order')])],
  ['the plan has expired', workshop => workshop.setPlan('webTeam', T0)],
])('a token finds no order after %s', async (_, invalidateToken) => {
  const { workshop, token } = await createLinkedOrder();
  await invalidateToken(workshop);
  expect(await fetchClientOrder(token)).toEqual({ order: null });
});

test.each(['', 'order', '0'.repeat(32)])('the token %j finds no order', async token => {
  expect(await fetchClientOrder(token)).toEqual({ order: null });
});

test('an order that has not synced gets no link', async () => {
  const { workshop } = await createLinkedOrder();
  await expect(requestToken(workshop, CREATE_CLIENT_LINK, 'unsent')).rejects.toThrow(
    'documents:link.notSynced',
  );
});

test('the dev entry serves the same client page as the release', () => {
  const releaseHtml = readFileSync('web/order/index.html', 'utf8');
  expect(readFileSync('dev/browser/order/index.html', 'utf8')).toBe(releaseHtml);
});
