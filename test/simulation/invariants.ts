import assert from 'node:assert/strict';
import { visibleRow } from '@/domain/access/reading';
import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { KIND_NAMES } from '@/domain/records/kinds';
import { EDITED_FIELDS, ITEM_IDS, SENTINEL_PRICE } from './userActions';

const indexById = rows => Object.fromEntries(rows.map(row => [row.id, row]));

export function assertNoPartialAction({ replica }) {
  const { records } = replica;
  assert.equal(
    records.all('order').length,
    records.all('orderLine').length,
    'an order is visible without its line',
  );
}

export function assertNoPriceStored(device) {
  assert.ok(!device.hasStoredText(SENTINEL_PRICE), `${device.userId} stores a price`);
}

function assertConverged(database, device) {
  const { userId, replica } = device;
  const { roleId } = indexById(database.rows('member'))[userId];
  const member = { userId, access: BUILT_IN_ROLES[roleId] };
  assert.equal(replica.outbox.inOrder().length, 0, `the outbox of ${userId} is not empty`);
  for (const kind of KIND_NAMES) {
    const expectedRows = database
      .rows(kind)
      .filter(row => !row.deleted)
      .flatMap(row => visibleRow(member, kind, row) ?? []);
    assert.deepEqual(indexById(replica.records.all(kind)), indexById(expectedRows));
  }
}

function assertInsertsMatchOutcomes(database, actions) {
  const rowsById = indexById([...database.rows('entry'), ...database.rows('order')]);
  const [template] = database.rows('template');
  for (const { marker, isAccepted } of actions.filter(action => action.type === 'insert')) {
    const isStored = marker in rowsById || `material:${marker}` in template;
    assert.equal(isStored, isAccepted, `insert ${marker}: lost, or applied although refused`);
  }
}

function assertLatestEditWins(database, acceptedActions, itemId, field) {
  const edits = acceptedActions.filter(
    action => action.itemId === itemId && action.field === field,
  );
  const finalValue = indexById(database.rows('item'))[itemId][field];
  const winner = edits.find(edit => edit.marker === finalValue);
  assert.equal(winner !== undefined, edits.length > 0, `edit of ${itemId}.${field} lost`);
  for (const edit of edits) {
    assert.notEqual(
      edit.previousValue,
      finalValue,
      `edit ${edit.marker} lost to the value it replaced`,
    );
    if (edit.device.clockSkewMs === 0 && winner.device.clockSkewMs === 0) {
      assert.ok(
        edit.time <= winner.time,
        `edit ${edit.marker} lost to the earlier ${winner.marker}`,
      );
    }
  }
}

function assertDeductedOnce(database, acceptedActions) {
  for (const { orderId } of acceptedActions.filter(action => action.type === 'deduct')) {
    const deductions = database.rows('entry').filter(row => row.orderId === orderId);
    assert.equal(deductions.length, 1, `order ${orderId} has ${deductions.length} deductions`);
  }
}

function assertDeletionsPersist(database, acceptedActions) {
  const clients = indexById(database.rows('client'));
  for (const { clientId } of acceptedActions.filter(action => action.type === 'delete')) {
    assert.ok(clients[clientId].deleted, `client ${clientId} is not deleted`);
  }
}

function assertUniqueOrderNumbers(database) {
  const numbers = database.rows('order').map(order => order.number);
  assert.equal(new Set(numbers).size, numbers.length, `duplicate order number in ${numbers}`);
}

function isRefused({ device, changes: [change] }) {
  const refusedChanges = device.replica.notices().flatMap(notice => notice.changes ?? []);
  return refusedChanges.some(
    ({ op, id, fields }) =>
      op === change.op &&
      id === change.id &&
      (op !== 'update' || JSON.stringify(fields) === JSON.stringify(change.fields)),
  );
}

export function assertFinalState({ workshop: { database }, devices, savedActions }) {
  const actions = savedActions.map(action => ({ ...action, isAccepted: !isRefused(action) }));
  const acceptedActions = actions.filter(action => action.isAccepted);
  devices.forEach(device => assertConverged(database, device));
  assertInsertsMatchOutcomes(database, actions);
  for (const itemId of ITEM_IDS) {
    EDITED_FIELDS.forEach(field => assertLatestEditWins(database, acceptedActions, itemId, field));
  }
  assertDeductedOnce(database, acceptedActions);
  assertDeletionsPersist(database, acceptedActions);
  assertUniqueOrderNumbers(database);
}

/** Returns a commit listener that fails if one edit is stored under two stamps. */
export function createDuplicateEditDetector() {
  const stampsByValue = new Map();
  return commit => {
    for (const { row } of commit.rows.filter(write => write.kind === 'item')) {
      for (const [field, stamp] of Object.entries(row.stamps ?? {})) {
        assert.equal(
          stampsByValue.get(row[field]) ?? stamp,
          stamp,
          `edit ${row[field]} applied twice`,
        );
        stampsByValue.set(row[field], stamp);
      }
    }
  };
}
