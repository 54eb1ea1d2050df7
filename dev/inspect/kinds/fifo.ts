import type { OpenedFile } from '@/domain/files';
import { replay } from '@/domain/stock/replay';
import { readJson } from '../diskFile';
import { toEntries, type LedgerEvent } from '../ledger';

export async function inspect(file: OpenedFile) {
  const { events } = await readJson<{ events: LedgerEvent[] }>(file);
  const { qtyLeft, valueLeft, shortage, movements } = replay(toEntries(events), 2);
  const usageCosts = movements.flatMap(({ taken }) => (taken ? [taken.cost] : []));
  return { qtyLeft, valueLeft, shortage, usageCosts };
}
