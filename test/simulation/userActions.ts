import { blankCalculation } from '@/domain/pricing/calculation';
import { create, remove, update } from '@/domain/records/change';
import { Refusal } from '@/domain/refusal';
import { deductOrderStock } from '@/domain/stock/orderDeduction';
import { client, entry, item, job, order, orderLine } from '../support/records';
import { InjectedError } from './SimulatedDevice';

export const SENTINEL_PRICE = '987.654';
export const ITEM_IDS = ['pla', 'petg'];
export const EDITED_FIELDS = ['name', 'shelf'];
const CLIENT_IDS = ['client0', 'client1', 'client2'];

export const INITIAL_CHANGES = [
  ...ITEM_IDS.map(id => item(id)),
  ...CLIENT_IDS.map(id => client(id, { discountPct: '5' })),
  entry('opening', 'pla', 'receipt', '100000', { paid: SENTINEL_PRICE }),
  create('template', 'template', blankCalculation()),
];

const PLA_JOB = job({ materials: [{ itemId: 'pla', name: 'pla', unit: 'g', qty: '10' }] });

// Each builder returns its changes and what the invariants need to know. `marker` is unique.
const ACTION_BUILDERS = [
  function logUse({ marker }) {
    return { type: 'insert', changes: [entry(marker, 'pla', 'use', '7')] };
  },
  function receiveSpool({ marker }) {
    return {
      type: 'insert',
      changes: [entry(marker, 'pla', 'receipt', '1000', { paid: SENTINEL_PRICE })],
    };
  },
  function createOrder({ marker, context }) {
    const number = context.records.all('order').length + 1;
    return {
      type: 'insert',
      changes: [order(marker, number), orderLine(marker, marker, { job: PLA_JOB })],
    };
  },
  function autosaveTemplateLine({ marker }) {
    const fields = { [`material:${marker}`]: { itemId: 'pla', qty: '1' } };
    return {
      type: 'insert',
      mergeKey: 'template',
      changes: [update('template', 'template', fields)],
    };
  },
  function editItemField({ marker, context, random }) {
    const itemId = random.pick(ITEM_IDS);
    const field = random.pick(EDITED_FIELDS);
    const previousValue = context.records.get('item', itemId)?.[field];
    return {
      type: 'edit',
      itemId,
      field,
      previousValue,
      changes: [update('item', itemId, { [field]: marker })],
    };
  },
  function deductOrder({ context, random }) {
    const orderId = random.pick(context.records.all('order'))?.id ?? '';
    return { type: 'deduct', orderId, changes: deductOrderStock(orderId)(context) };
  },
  function editClient({ marker, random }) {
    return {
      type: 'editDeletable',
      changes: [update('client', random.pick(CLIENT_IDS), { name: marker })],
    };
  },
  function deleteClient({ random }) {
    const clientId = random.pick(CLIENT_IDS);
    return { type: 'delete', clientId, changes: [remove('client', clientId)] };
  },
];

/** Commits a random action on `device`, and logs it in `world.savedActions` if it was stored. */
export async function performRandomAction(world, device) {
  const { random, time } = world;
  const context = device.replica.context();
  world.actionCount += 1;
  const marker = `action-${world.actionCount}-end`;
  const action = random.pick(ACTION_BUILDERS)({ marker, context, random });
  const hasTargets = action.changes.every(
    ({ op, kind, id }) => op === 'create' || context.records.get(kind, id),
  );
  if (action.changes.length === 0 || !hasTargets) {
    return;
  }
  try {
    await device.replica.commit(() => action.changes, { mergeKey: action.mergeKey });
  } catch (error) {
    const isDenied = error instanceof Refusal && error.textKey === 'common:errors.notAllowed';
    if (!isDenied && !(error instanceof InjectedError)) {
      throw error;
    }
    if (!device.hasStoredText(marker)) {
      return;
    }
  }
  world.savedActions.push({ ...action, marker, device, time });
}
