import {
  createOrder,
  createOrderFromCalculation,
  EMPTY_ORDER_DETAILS,
} from '@/domain/orders/createOrder';
import { buildCalculationLine } from '@/domain/orders/lines';
import { calculateOrderTotals } from '@/domain/orders/totals';
import { copyCalculation, createDraft } from '@/domain/pricing/drafts';
import { buildClientPatch } from '@/domain/pricing/edits';
import { remove, update } from '@/domain/records/change';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { createKeychainWorkshop, KEYCHAIN_SOURCE } from '../../../../test/support/orders';
import { client } from '../../../../test/support/records';

const DRAFT_SOURCE = { kind: 'draft', id: 'draft' };

const openTemplate = copyCalculation(KEYCHAIN_SOURCE, DRAFT_SOURCE);
const orderDraft = createOrderFromCalculation('order', DRAFT_SOURCE);

function selectClient(clientId) {
  return ({ records }) => [update('draft', 'draft', buildClientPatch(records, clientId))];
}

function orderTemplate(clientId) {
  return context => {
    const line = buildCalculationLine(context.records, KEYCHAIN_SOURCE);
    return createOrder('order', { ...EMPTY_ORDER_DETAILS, clientId }, [line])(context);
  };
}

/** The template sells for 10 less 5%. A member with `roleId` commits `actions` offline. */
async function commitOffline(roleId, actions) {
  const workshop = memoryWorkshop();
  const owner = await workshop.join('owner', 'owner', { start: 'upload' });
  await owner.save(
    ...createKeychainWorkshop({ discountPct: '5' }),
    client('retail'),
    client('reseller', { discountPct: '20' }),
  );
  await owner.sync();
  const member = await workshop.join('member', roleId);
  await member.sync();
  for (const action of actions) {
    await member.replica.commit(action);
  }
  return { workshop, owner, member };
}

async function syncAndGetTotal({ owner, member }) {
  await owner.sync();
  await member.sync();
  await owner.sync();
  return calculateOrderTotals(owner.records, 'order').total?.toDecimal() ?? null;
}

describe.each(['coowner', 'operator'])('an order by the role %s', roleId => {
  describe.each([
    ['retail', '9.5'],
    ['reseller', '8'],
  ])('for the client %s totals %s', (clientId, expectedTotal) => {
    test('from the calculator', async () => {
      const team = await commitOffline(roleId, [openTemplate, selectClient(clientId), orderDraft]);
      expect(await syncAndGetTotal(team)).toBe(expectedTotal);
    });

    test('from the order form', async () => {
      const team = await commitOffline(roleId, [orderTemplate(clientId)]);
      expect(await syncAndGetTotal(team)).toBe(expectedTotal);
    });
  });

  test('has no price if its only cost lacks a rate', async () => {
    const fields = { 'labor:modeling': { minutes: '60', per: 'order' } };
    const team = await commitOffline(roleId, [createDraft('draft', fields), orderDraft]);
    expect(await syncAndGetTotal(team)).toBeNull();
  });
});

describe.each([
  ['the calculator', [openTemplate, orderDraft]],
  ['the order form', [orderTemplate(null)]],
])("an operator's offline order from %s", (_, actions) => {
  test('has no price if its template was deleted meanwhile', async () => {
    const team = await commitOffline('operator', actions);
    await team.owner.save(remove('template', KEYCHAIN_SOURCE.id));
    expect(await syncAndGetTotal(team)).toBeNull();
  });

  test('is priced if its author gained "See money" meanwhile', async () => {
    const team = await commitOffline('operator', actions);
    await team.workshop.setMember('member', 'coowner');
    expect(await syncAndGetTotal(team)).toBe('9.5');
  });
});

test.each([
  ['operator', { 'material:a': { itemId: 'PLA', qty: '900' } }, null],
  ['operator', { quantity: 2 }, '19'],
  ['coowner', { 'material:a': { itemId: 'PLA', qty: '900' } }, '9.5'],
])(
  'a manually priced template that the %s edits with %j totals %s',
  async (roleId, fields, expectedTotal) => {
    const editDraft = () => [update('draft', 'draft', fields)];
    const team = await commitOffline(roleId, [openTemplate, editDraft, orderDraft]);
    expect(await syncAndGetTotal(team)).toBe(expectedTotal);
  },
);
