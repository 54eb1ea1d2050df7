import type { LedgerEntry } from '@/domain/stock/replay';

export interface LedgerEvent {
  at?: string;
  kind?: 'receive' | 'use' | 'waste' | 'count';
  qty: number;
  totalCost?: number | null;
}

/** Events are in the order they were entered. */
export function toEntries(events: readonly LedgerEvent[]): LedgerEntry[] {
  return events.map(({ at, kind = 'receive', qty, totalCost }, index) => ({
    id: String(index),
    created: String(index).padStart(12, '0'),
    type: kind === 'receive' ? 'receipt' : kind,
    at: at ? Date.parse(at) : 0,
    qty,
    paid: totalCost,
  }));
}
