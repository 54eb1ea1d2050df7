import { ONE, sum, type Exact } from '../numbers/exact';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { isDeduction } from '../stock/entry';
import { getStock } from '../stock/getStock';
import { listLiveDeductions } from '../stock/pendingDeductions';
import { getProductionHistory, isLineInStock } from '../stock/productionRuns';

type OrderLine = Row<'orderLine'>;

/** A machine's part in the pieces that `line` sells. */
interface SoldWork {
  line: OrderLine;
  /** The calculation that made the pieces: `line` itself, or a production run. */
  origin: Pick<OrderLine, 'job' | 'cost'>;
  /** The machine's index in `origin.job.machines`. */
  machineIndex: number;
  /** The pieces as a fraction of those that `origin` made. */
  originShare: Exact;
  /** The pieces as a fraction of those that `line` sells. */
  lineShare: Exact;
}

const workIndexCache = new WeakMap<readonly OrderLine[], Map<string, SoldWork[]>>();

function indexWorkByMachineId(lines: readonly OrderLine[]): Map<string, SoldWork[]> {
  const workByMachineId = new Map<string, SoldWork[]>();
  for (const line of lines) {
    line.job.machines.forEach(({ machineId }, machineIndex) => {
      const work = workByMachineId.get(machineId) ?? [];
      work.push({ line, origin: line, machineIndex, originShare: ONE, lineShare: ONE });
      workByMachineId.set(machineId, work);
    });
  }
  return workByMachineId;
}

function listMadeToOrderWork(records: Records, machineId: string): SoldWork[] {
  const lines = records.all('orderLine');
  const workByMachineId = workIndexCache.get(lines) ?? indexWorkByMachineId(lines);
  workIndexCache.set(lines, workByMachineId);
  return workByMachineId.get(machineId) ?? [];
}

function sumDeductedQty(records: Records, line: OrderLine): Exact {
  const deductions = listLiveDeductions(records, line.orderId);
  return sum(deductions.filter(entry => entry.lineId === line.id).map(entry => entry.qty));
}

/** Returns the production runs of `itemId` that used `machineId`, by the id of their receipt. */
function indexRunsByReceiptId(records: Records, itemId: string, machineId: string) {
  const runs = new Map<string, Row<'production'>>();
  for (const { receipt, production } of getProductionHistory(records, itemId).runs) {
    if (production?.job.machines.some(machine => machine.machineId === machineId)) {
      runs.set(receipt.id, production);
    }
  }
  return runs;
}

/** Returns what each line that sells finished good `itemId` drew from each batch. */
function listSaleDraws(records: Records, itemId: string) {
  return getStock(records, itemId).movements.flatMap(({ entry, taken }) => {
    const line = records.get('orderLine', entry.lineId);
    if (!taken || !line?.soldFromStock || !isDeduction(entry)) {
      return [];
    }
    return taken.draws.map(({ batch, qty }) => ({ line, batch, qty }));
  });
}

function listStockSaleWork(records: Records, itemId: string, machineId: string): SoldWork[] {
  const runs = indexRunsByReceiptId(records, itemId, machineId);
  if (runs.size === 0) {
    return [];
  }
  return listSaleDraws(records, itemId).flatMap(({ line, batch, qty }) => {
    const origin = runs.get(batch.entryId);
    if (!origin) {
      return [];
    }
    const originShare = qty.over(batch.size);
    const lineShare = qty.over(sumDeductedQty(records, line));
    return origin.job.machines.flatMap((machine, machineIndex) =>
      machine.machineId === machineId ? { line, origin, machineIndex, originShare, lineShare } : [],
    );
  });
}

/** Returns the work of `machineId` on delivered orders, made to order or sold from stock. */
export function listSoldWork(records: Records, machineId: string): SoldWork[] {
  return records
    .where('item', 'category', 'finished')
    .flatMap(item => listStockSaleWork(records, item.id, machineId))
    .concat(listMadeToOrderWork(records, machineId))
    .filter(({ line }) => records.get('order', line.orderId)?.status === 'delivered')
    .filter(({ line }) => !isLineInStock(records, line.id));
}
