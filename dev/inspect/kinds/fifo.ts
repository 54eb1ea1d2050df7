import type { OpenedFile } from '@/domain/files';
import { replayLedger } from '@/domain/stock/replay';
import { readJson } from '../diskFile';
import { toEntries, type LedgerEvent } from '../ledger';

export async function inspect(file: OpenedFile) {
  const { events } = await readJson<{ events: LedgerEvent[] }>(file);
  const { qtyLeft, valueLeft, shortage, movements } = replayLedger(toEntries(events), 2);
  const usageCosts = movements.flatMap(({ taken }) => (taken ? [taken.cost] : []));
  return { qtyLeft, valueLeft, shortage, usageCosts };
}
