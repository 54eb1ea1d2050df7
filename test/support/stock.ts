import { freezeMoney } from '@/domain/pricing/freeze';
import { calculateOrderActualCost } from '@/domain/stock/actualCost';
import { getStock } from '@/domain/stock/getStock';
import { memoryDevice } from '../../dev/standIns/memoryDevice';
import { memoryWorkshop } from './memoryWorkshop';
import { entry, item, job, order, orderLine, T0 } from './records';
import { openReplica } from './store';

export const DAY_MS = 86_400_000;
export const NOW = T0 + 10 * DAY_MS;

/** Item `pla` with one receipt, `spool`: 1,000 g for 20. */
export const PLA_SPOOL = [item('pla'), entry('spool', 'pla', 'receipt', '1000', { paid: '20' })];

export const buildPieceItem = (id, category, fields = {}) =>
  item(id, { category, unit: 'pcs', type: '', ...fields });

export const buildPlaJob = (grams, fields = {}) =>
  job({ materials: [{ itemId: 'pla', name: 'pla', unit: 'g', qty: grams }], ...fields });

export const openStockReplica = (changes = PLA_SPOOL) =>
  openReplica(changes, memoryDevice({ now: () => NOW }));

/** Returns an action that adds a priced line to order `order`, creating the order if needed. */
export function addOrderLine(lineId, lineJob, fields = {}) {
  return ({ records }) => {
    const line = { job: lineJob, source: null, ...fields };
    const money = freezeMoney(records, line, null);
    return [order('order', 1), orderLine(lineId, 'order', { ...line, ...money })];
  };
}

export const getQtyLeft = ({ records }, itemId = 'pla') =>
  getStock(records, itemId).qtyLeft.toDecimal();

export const getValueLeft = ({ records }, itemId = 'pla') =>
  getStock(records, itemId).valueLeft?.toDecimal() ?? null;

export const getActualCost = ({ records }) =>
  calculateOrderActualCost(records, 'order')?.toDecimal() ?? null;

/** Returns an owner and a teammate with `roleId`, both synced after the owner's `actions`. */
export async function openSyncedPair(roleId, ...actions) {
  const workshop = memoryWorkshop({ now: () => NOW });
  const owner = await workshop.join('owner', 'owner', { start: 'upload' });
  const teammate = await workshop.join(roleId);
  async function syncBoth() {
    await owner.sync();
    await teammate.sync();
    await owner.sync();
  }
  await syncBoth();
  for (const action of actions) {
    await owner.replica.commit(action);
  }
  await syncBoth();
  return { owner, teammate, syncBoth };
}
