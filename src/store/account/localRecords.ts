import { mayChange } from '@/domain/access/writing';
import { recreate } from '@/domain/records/copy';
import { SOLE_ID, type Fields } from '@/domain/records/kinds';
import { fieldsOf } from '@/domain/records/merge';
import { settingsOf, updateSettings } from '@/domain/records/settings';
import { Refusal } from '@/domain/refusal';
import { commitInBulk } from '../commitInBulk';
import type { Replica } from '../replica';
import { listUserRecords } from '../userRecords';
import type { Workshops } from '../workshops';
import { eraseSlot, findLocalSlot, loadReplica } from './slots';

/** Counts the records of the workshop that belongs to no account, except its settings. */
export async function countLocalRecords(workshops: Workshops): Promise<number> {
  const localSlot = findLocalSlot(workshops);
  if (!localSlot) {
    return 0;
  }
  const records = listUserRecords(await loadReplica(workshops, localSlot));
  return records.filter(({ kind }) => kind !== 'settings').length;
}

/** Copies each setting of `source` that is empty in `target`. */
function copyMissingSettings(source: Replica, target: Replica): Promise<void> {
  const sourceSettings = source.records.get('settings', SOLE_ID);
  const targetSettings: Record<string, unknown> = settingsOf(target.records);
  const missingFields = Object.entries(sourceSettings ? fieldsOf(sourceSettings) : {}).filter(
    ([name]) => (targetSettings[name] ?? '') === '',
  );
  const fields = Object.fromEntries(missingFields) as Partial<Fields<'settings'>>;
  return target.commit(() => updateSettings(fields));
}

/**
 * Adds the local workshop's records to the open, synced workshop, then erases the local
 * one. Record ids are preserved, so repeating an interrupted move creates no duplicates.
 */
export async function moveLocalRecords(workshops: Workshops): Promise<void> {
  const target = workshops.replica;
  const { link } = target.state;
  const localSlot = findLocalSlot(workshops);
  if (!localSlot || !link || link.lastSyncAt === null) {
    throw new Refusal('account:errors.notDownloaded');
  }
  const source = await loadReplica(workshops, localSlot);
  const localCurrency = settingsOf(source.records).currency;
  const workshopCurrency = settingsOf(target.records).currency;
  if (localCurrency !== workshopCurrency) {
    throw new Refusal('account:errors.currencyMismatch', { localCurrency, workshopCurrency });
  }
  const changes = listUserRecords(source).map(({ kind, row }) => recreate(kind, row));
  if (!changes.every(change => mayChange(link, change, undefined))) {
    throw new Refusal('common:errors.notAllowed');
  }
  await commitInBulk(
    target,
    changes.map(change => [change]),
  );
  await copyMissingSettings(source, target);
  await eraseSlot(workshops, localSlot);
}
