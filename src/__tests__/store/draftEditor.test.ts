import { remove, update } from '@/domain/records/change';
import { openBlankDraft, openDraft } from '@/store/draftEditor';
import { buildDraftChange } from '../../../test/support/calculator';
import { memoryWorkshop } from '../../../test/support/memoryWorkshop';
import { openReplica } from '../../../test/support/store';

async function openSampleDraft() {
  const replica = await openReplica([buildDraftChange()]);
  const editor = openDraft(replica, 'draft1');
  editor.subscribeToReplica();
  return { replica, editor };
}

function failNextWrite(replica) {
  jest.spyOn(replica.device.storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
}

test('an edit is applied before it is stored', async () => {
  const { editor } = await openSampleDraft();
  editor.setField('quantity', 5);
  expect(editor.calculation.quantity).toBe(5);
});

test('overlapping saves never bring an earlier value back', async () => {
  const { editor } = await openSampleDraft();
  const observedNames = [];
  editor.state.subscribe(state => observedNames.push(state.calculation.name));

  await Promise.all(['V', 'Va', 'Vas'].map(name => editor.setField('name', name)));

  expect(observedNames).toEqual(['V', 'Va', 'Vas']);
});

test('a remote edit of a field survives later local edits of other fields', async () => {
  const { replica, editor } = await openSampleDraft();
  await editor.setField('name', 'Local');
  await replica.commit(() => [update('draft', 'draft1', { name: 'Remote' })]);
  await editor.setField('quantity', 5);
  expect(editor.calculation).toMatchObject({ name: 'Remote', quantity: 5 });
});

test('a failed save is reported', async () => {
  const { replica, editor } = await openSampleDraft();
  failNextWrite(replica);
  await editor.setField('name', 'Vase');
  expect(editor.state.getState().hasSaveError).toBe(true);
});

test('the next save stores the edits of a failed one', async () => {
  const { replica, editor } = await openSampleDraft();
  failNextWrite(replica);
  await editor.setField('name', 'Vase');
  await editor.setField('quantity', 5);
  expect(replica.records.get('draft', 'draft1')).toMatchObject({ name: 'Vase', quantity: 5 });
});

test('the deletion of the open draft is reported', async () => {
  const { replica, editor } = await openSampleDraft();
  await replica.commit(() => [remove('draft', 'draft1')]);
  expect(editor.state.getState().isDeleted).toBe(true);
});

test('edits after opening the id of a deleted draft go to a new draft', async () => {
  const replica = await openReplica([buildDraftChange()]);
  await replica.commit(() => [remove('draft', 'draft1')]);
  await openDraft(replica, 'draft1').setField('name', 'Vase');
  expect(replica.records.all('draft')).toMatchObject([{ name: 'Vase' }]);
});

test('without an id the most recently edited draft opens', async () => {
  const replica = await openReplica([buildDraftChange(), buildDraftChange({}, 'draft2')]);
  await replica.commit(() => [update('draft', 'draft1', { name: 'Vase' })]);
  expect(openDraft(replica).draftId).toBe('draft1');
});

test('empty drafts do not accumulate', async () => {
  const replica = await openReplica();
  for (const tech of ['sla', 'fdm', 'sla']) {
    await openBlankDraft(replica).setField('tech', tech);
  }
  expect(replica.records.all('draft')).toHaveLength(1);
});

test('a draft with only a discount is not reused as blank', async () => {
  const replica = await openReplica();
  await openBlankDraft(replica).setField('discountPct', '10');
  expect(openBlankDraft(replica).calculation.discountPct).toBeUndefined();
});

test('the empty draft of another device is not reused', async () => {
  const workshop = memoryWorkshop();
  const phone = await workshop.join('owner');
  const desktop = await workshop.join('owner');
  await openBlankDraft(phone.replica).setField('tech', 'sla');
  await phone.sync();
  await desktop.sync();

  const [syncedDraft] = desktop.records.all('draft');
  expect(openBlankDraft(desktop.replica).draftId).not.toBe(syncedDraft.id);
});

test('unsent autosaves merge into one outbox entry', async () => {
  const { replica } = await memoryWorkshop().join('owner');
  const editor = openBlankDraft(replica);
  for (const name of ['V', 'Va', 'Vas', 'Vase']) {
    await editor.setField('name', name);
  }
  expect(replica.outbox.inOrder()).toHaveLength(1);
});
