import { mayChange } from '@/domain/access/writing';
import { recreate, USER_KINDS } from '@/domain/records/copy';
import { SOLE_ID } from '@/domain/records/kinds';
import { fieldsOf } from '@/domain/records/merge';
import { settingsOf } from '@/domain/records/settings';
import { Refusal } from '@/domain/refusal';
import { commitInBulk } from '../commitInBulk';
import type { Replica } from '../replica';
import type { Workshops } from '../workshops';
import { eraseSlot, findLocalSlot, loadReplica } from './slots';

/** Lists the stored records that an upload carries. */
export function listUserRecords(replica: Replica) {
  return USER_KINDS.flatMap(kind =>
    replica
      .storedRows(kind)
      .filter(row => !row.deleted)
      .map(row => ({ kind, row })),
  );
}

/** Every workshop has a settings record, so it does not count as content. */
function listContentRecords(replica: Replica) {
  return listUserRecords(replica).filter(({ kind }) => kind !== 'settings');
}

/** Counts the records in the workshop that belongs to no account. */
export async function countLocalRecords(workshops: Workshops): Promise<number> {
  const localSlot = findLocalSlot(workshops);
  return localSlot ? listContentRecords(await loadReplica(workshops, localSlot)).length : 0;
}

/** Copies each setting of `source` that is empty in `target`. */
function copyMissingSettings(source: Replica, target: Replica): Promise<void> {
  const sourceSettings = source.records.get('settings', SOLE_ID);
  const targetSettings: Record<string, unknown> = settingsOf(target.records);
  const missingFields = Object.entries(sourceSettings ? fieldsOf(sourceSettings) : {}).filter(
    ([name]) => (targetSettings[name] ?? '') === '',
  );
  const fields = Object.fromEntries(missingFields);
  return target.commit(() => [{ op: 'update', kind: 'settings', id: SOLE_ID, fields }]);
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
