import { calculateLineSale, calculateSaleProfit } from '../finance/sale';
import { calculatePercentage, exact, ONE, ZERO, type Exact, type Numeric } from '../numbers/exact';
import { calculateElapsedSeconds } from '../orders/printJobs';
import { runsOf } from '../pricing/jobSize';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { moneyPlaces } from '../records/settings';
import { calculateActualCost } from '../stock/actualCost';
import { listSoldWork } from './soldWork';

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

/** Returns null if the price or the actual cost of `line` is unknown. */
function calculateLineProfit(records: Records, line: Row<'orderLine'>): Exact | null {
  const order = records.get('order', line.orderId);
  if (!order || !line.price) {
    return null;
  }
  const lineSale = calculateLineSale(records, order, line.price);
  return calculateSaleProfit(lineSale, calculateActualCost(records, line));
}

/** A whole `amount` is not rounded, so that it keeps its decimals after a change of currency. */
function prorateAmount(records: Records, amount: Numeric, share: Exact): Exact {
  return share.compare(ONE) === 0 ? exact(amount) : share.times(amount).round(moneyPlaces(records));
}

/** Every machine on a line earns its own wear. Only the printer earns the line's profit. */
export function calculatePayback(records: Records, machine: Row<'machine'>): Payback {
  const unknownLineIds = new Set<string>();
  let wear = ZERO;
  let profit = ZERO;
  for (const work of listSoldWork(records, machine.id)) {
    const { line, origin, machineIndex, originShare, lineShare } = work;
    const originWear = origin.cost?.wearByMachine[machineIndex] ?? ZERO;
    wear = wear.plus(prorateAmount(records, originWear, originShare));
    const isLinePrinter = machine.type === 'printer' && machineIndex === PRINTER_INDEX;
    const lineProfit = isLinePrinter ? calculateLineProfit(records, line) : ZERO;
    if (lineProfit === null) {
      unknownLineIds.add(line.id);
    } else {
      profit = profit.plus(prorateAmount(records, lineProfit, lineShare));
    }
  }
  const earned = wear.plus(profit);
  const purchaseCost = exact(machine.purchaseCost ?? ZERO);
  const paybackPct = calculatePercentage(earned, purchaseCost);
  return { wear, profit, earned, paybackPct, unknownLineCount: unknownLineIds.size };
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

/** Sums the time of `machineId` that was quoted for the pieces on delivered orders. */
export function calculateHoursSold(records: Records, machineId: string): Exact {
  let totalSeconds = ZERO;
  for (const { origin, machineIndex, originShare } of listSoldWork(records, machineId)) {
    const plateSeconds = origin.job.machines[machineIndex]?.seconds ?? ZERO;
    const originSeconds = runsOf(origin.job).times(plateSeconds);
    totalSeconds = totalSeconds.plus(originShare.times(originSeconds).round(0));
  }
  return totalSeconds.over(SECONDS_PER_HOUR);
}
