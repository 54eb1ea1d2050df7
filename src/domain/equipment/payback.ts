import { calculateLineSale, calculateOrderSale, calculateSaleProfit } from '../finance/sale';
import { calculatePercentage, exact, ZERO, type Exact } from '../numbers/exact';
import { calculateElapsedSeconds } from '../orders/printJobs';
import { runsOf } from '../pricing/jobSize';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { calculateActualCost } from '../stock/actualCost';
import { isLineInStock } from '../stock/productionRuns';

type OrderLine = Row<'orderLine'>;

/** `machineIndex` is the machine's position in `line.job.machines`. */
interface MachineUse {
  line: OrderLine;
  machineIndex: number;
}

interface Payback {
  wear: Exact;
  profit: Exact;
  /** `wear` + `profit`. */
  earned: Exact;
  /** `earned` as a percentage of the purchase cost. Null if that is zero or not set. */
  paybackPct: Exact | null;
  /** The number of lines that `profit` excludes because their price or cost is unknown. */
  unknownLineCount: number;
}

const SECONDS_PER_HOUR = 3600;
const PRINTER_INDEX = 0;

const usesCache = new WeakMap<readonly OrderLine[], Map<string, MachineUse[]>>();

function indexUsesByMachineId(lines: readonly OrderLine[]): Map<string, MachineUse[]> {
  const usesByMachineId = new Map<string, MachineUse[]>();
  for (const line of lines) {
    line.job.machines.forEach(({ machineId }, machineIndex) => {
      const uses = usesByMachineId.get(machineId) ?? [];
      uses.push({ line, machineIndex });
      usesByMachineId.set(machineId, uses);
    });
  }
  return usesByMachineId;
}

function listDeliveredUses(records: Records, machineId: string): MachineUse[] {
  const lines = records.all('orderLine');
  const usesByMachineId = usesCache.get(lines) ?? indexUsesByMachineId(lines);
  usesCache.set(lines, usesByMachineId);
  return (usesByMachineId.get(machineId) ?? [])
    .filter(({ line }) => records.get('order', line.orderId)?.status === 'delivered')
    .filter(({ line }) => !isLineInStock(records, line.id));
}

/** Returns null if the price or the actual cost of `line` is unknown. */
function calculateLineProfit(records: Records, line: OrderLine): Exact | null {
  const order = records.get('order', line.orderId);
  if (!order || !line.price) {
    return null;
  }
  const lineSale = calculateLineSale(records, calculateOrderSale(records, order), line.price);
  return calculateSaleProfit(lineSale, calculateActualCost(records, line));
}

/** Every machine on a line earns its own wear. Only the printer earns the line's profit. */
export function calculatePayback(records: Records, machine: Row<'machine'>): Payback {
  let wear = ZERO;
  let profit = ZERO;
  let unknownLineCount = 0;
  for (const { line, machineIndex } of listDeliveredUses(records, machine.id)) {
    wear = wear.plus(line.cost?.wearByMachine[machineIndex] ?? ZERO);
    const isLinePrinter = machine.type === 'printer' && machineIndex === PRINTER_INDEX;
    const lineProfit = isLinePrinter ? calculateLineProfit(records, line) : ZERO;
    if (lineProfit === null) {
      unknownLineCount += 1;
    } else {
      profit = profit.plus(lineProfit);
    }
  }
  const earned = wear.plus(profit);
  const purchaseCost = exact(machine.purchaseCost ?? ZERO);
  const paybackPct = calculatePercentage(earned, purchaseCost);
  return { wear, profit, earned, paybackPct, unknownLineCount };
}

/** Sums a printer's timers up to `now`. Other machines have no timers and use their hours sold. */
export function calculateHoursRun(records: Records, machine: Row<'machine'>, now: number): Exact {
  if (machine.type !== 'printer') {
    return calculateHoursSold(records, machine.id);
  }
  const totalSeconds = records
    .where('printJob', 'machineId', machine.id)
    .reduce((seconds, printJob) => seconds + calculateElapsedSeconds(printJob, now), 0);
  return exact(totalSeconds).over(SECONDS_PER_HOUR);
}

/** Sums the time of `machineId` that was quoted on delivered order lines. */
export function calculateHoursSold(records: Records, machineId: string): Exact {
  let totalSeconds = ZERO;
  for (const { line, machineIndex } of listDeliveredUses(records, machineId)) {
    const plateSeconds = line.job.machines[machineIndex]?.seconds ?? ZERO;
    totalSeconds = totalSeconds.plus(runsOf(line.job).times(plateSeconds).round(0));
  }
  return totalSeconds.over(SECONDS_PER_HOUR);
}
