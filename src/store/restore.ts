import type { Backup } from '@/domain/backup/backupFile';
import { recreate } from '@/domain/records/copy';
import { SOLE_ID } from '@/domain/records/kinds';
import { settingsOf } from '@/domain/records/settings';
import { Refusal } from '@/domain/refusal';
import { commitInBulk } from './commitInBulk';
import { emptyWorkshop, type NewWorkshop, type Workshops } from './workshops';
import { getActiveSlot } from './account/slots';

/** Atomically replaces the open workshop's records with `rows`, keeping its account and plan. */
function replaceRecords(workshops: Workshops, rows: NewWorkshop['rows']): Promise<void> {
  const { activeId, replica } = workshops.current.getState();
  const account = getActiveSlot(workshops)?.account ?? null;
  const { plan, planUntil } = replica.state;
  return workshops.add({ account, rows, state: { plan, planUntil } }, activeId);
}

/** A synced workshop only gains missing records, so teammates' edits are never rolled back. */
export async function restoreBackup(
  workshops: Workshops,
  backup: Backup,
  onProgress?: (savedCount: number, totalCount: number) => void,
): Promise<void> {
  const { replica } = workshops;
  if (!replica.state.link) {
    return replaceRecords(workshops, backup.records);
  }
  const workshopCurrency = replica.records.get('settings', SOLE_ID)?.currency;
  if (workshopCurrency === undefined) {
    throw new Refusal('account:errors.notDownloaded');
  }
  if (workshopCurrency !== backup.currency) {
    throw new Refusal('backup:errors.currencyMismatch', {
      backupCurrency: backup.currency,
      workshopCurrency,
    });
  }
  const missingRecords = backup.records.filter(
    ({ kind, row }) => !replica.records.get(kind, row.id),
  );
  const changeGroups = missingRecords.map(({ kind, row }) => [recreate(kind, row)]);
  await commitInBulk(replica, changeGroups, onProgress);
}

/** Only for a workshop that does not sync. */
export function eraseRecords(workshops: Workshops): Promise<void> {
  const { currency } = settingsOf(workshops.replica.records);
  return replaceRecords(workshops, emptyWorkshop(workshops.device, currency).rows);
}
