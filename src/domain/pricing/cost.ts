import {
  exact,
  ONE,
  percent,
  QTY_PLACES,
  sum,
  sumIfKnown,
  ZERO,
  type Exact,
  type Numeric,
} from '../numbers/exact';
import type { ExtraKind, LaborKind, OmittedCost, Per } from '../records/calculationFields';
import { FifoQueue, type Taking } from '../stock/queue';
import type { Stock } from '../stock/replay';
import { countOf, materialNeeds, runsOf, type JobSize } from './jobSize';

interface MachineInput {
  watts: Numeric;
  purchaseCost: Numeric | null;
  lifetimeHours: Numeric;
  upkeepPerHour: Numeric;
  /** For one plate. */
  seconds: Numeric;
}

interface LaborInput {
  kind: LaborKind;
  minutes: Numeric;
  rate: Numeric | null;
  per: Per;
}

interface ExtraInput {
  kind: ExtraKind;
  per: Per;
  amount: Numeric | null;
  /** Taken from stock at its FIFO cost, in place of `amount`. */
  stock?: { itemId: string; qty: Numeric } | null;
}

/** A null rate or amount is one that the user has not set. */
export interface CostInput extends JobSize {
  places: number;
  kwhPrice: Numeric | null;
  failurePct: Numeric;
  materials: readonly { itemId: string; qty: Numeric }[];
  machines: readonly MachineInput[];
  labor: readonly LaborInput[];
  extras: readonly ExtraInput[];
  getStock(itemId: string): Stock<unknown>;
}

/** The parts of each cost line. A null cost is unknown or lacks its rate. */
interface Working {
  materials: { itemId: string; taking: Taking }[];
  machines: (MachineInput & { hours: Exact; electricity: Exact | null; wear: Exact | null })[];
  labor: (LaborInput & { count: number; cost: Exact | null })[];
  extras: (ExtraInput & { count: number; taking: Taking | null; cost: Exact | null })[];
}

/** A null line is unknown because some stock has no price. */
export interface Cost {
  material: Exact | null;
  electricity: Exact;
  wear: Exact;
  failures: Exact | null;
  labor: Exact;
  extras: Exact | null;
  total: Exact | null;
  /** Some stock was short, or its batch had no price of its own. */
  estimated: boolean;
  /** Lines that exclude a part because its rate or amount is not set. */
  omitted: OmittedCost[];
  working: Working;
}

/** Returns a function that rounds parts so that they sum to their rounded total. */
function createCumulativeRounder(decimalPlaces: number): (part: Exact | null) => Exact | null {
  let total = ZERO;
  return part => {
    if (part === null) {
      return null;
    }
    const previousTotal = total.round(decimalPlaces);
    total = total.plus(part);
    return total.round(decimalPlaces).minus(previousTotal);
  };
}

/** Returns a function that quotes stock. Calls with the same `itemId` consume one queue. */
function createStockQuoter(input: CostInput): (itemId: string, qty: Exact) => Taking {
  const queues = new Map<string, FifoQueue>();
  return (itemId, qty) => {
    const stock = input.getStock(itemId);
    const queue = queues.get(itemId) ?? new FifoQueue(input.places, stock.lots);
    queues.set(itemId, queue);
    return queue.take(qty, stock.newestPrice);
  };
}

/** Returns null if `machine` has neither a purchase cost nor upkeep. */
function calculateWear(machine: MachineInput, hours: Exact): Exact | null {
  const upkeep = hours.times(machine.upkeepPerHour);
  if (machine.purchaseCost === null) {
    return exact(machine.upkeepPerHour).isZero() ? null : upkeep;
  }
  return hours.times(machine.purchaseCost).over(machine.lifetimeHours).plus(upkeep);
}

function calculateMachineCosts(input: CostInput): Working['machines'] {
  const roundElectricity = createCumulativeRounder(input.places);
  const roundWear = createCumulativeRounder(input.places);
  return input.machines.map(machine => {
    const hours = exact(machine.seconds).times(runsOf(input)).over(3600);
    const kwh = hours.times(machine.watts).over(1000);
    return {
      ...machine,
      hours,
      electricity: roundElectricity(input.kwhPrice === null ? null : kwh.times(input.kwhPrice)),
      wear: roundWear(calculateWear(machine, hours)),
    };
  });
}

function calculateLaborCosts(input: CostInput): Working['labor'] {
  return input.labor.map(line => {
    const count = countOf(input, line.per);
    if (line.rate === null) {
      return { ...line, count, cost: null };
    }
    const cost = exact(line.minutes).times(count).times(line.rate).over(60);
    return { ...line, count, cost: cost.round(input.places) };
  });
}

function calculateWorking(input: CostInput): Working {
  const quoteStock = createStockQuoter(input);
  const materials = [...materialNeeds(input)].map(([itemId, qty]) => ({
    itemId,
    taking: quoteStock(itemId, qty),
  }));
  const extras = input.extras.map(line => {
    const count = countOf(input, line.per);
    if (line.stock) {
      const qty = exact(line.stock.qty).times(count).round(QTY_PLACES);
      const taking = quoteStock(line.stock.itemId, qty);
      return { ...line, count, taking, cost: taking.cost };
    }
    const cost = line.amount === null ? null : exact(line.amount).times(count).round(input.places);
    return { ...line, count, taking: null, cost };
  });
  return {
    materials,
    machines: calculateMachineCosts(input),
    labor: calculateLaborCosts(input),
    extras,
  };
}

function calculateFailureCost(input: CostInput, printCost: Exact | null): Exact | null {
  const failureRate = percent(input.failurePct);
  if (failureRate.isZero()) {
    return ZERO;
  }
  return printCost?.times(failureRate).over(ONE.minus(failureRate)).round(input.places) ?? null;
}

function listOmittedCosts({ machines, labor, extras }: Working): OmittedCost[] {
  const omitted: OmittedCost[] = [];
  if (machines.some(machine => machine.electricity === null)) {
    omitted.push('electricity');
  }
  if (machines.some(machine => machine.purchaseCost === null)) {
    omitted.push('wear');
  }
  if (labor.some(line => line.rate === null)) {
    omitted.push('labor');
  }
  if (extras.some(line => !line.stock && line.amount === null)) {
    omitted.push('extras');
  }
  return omitted;
}

export function calculateCost(input: CostInput): Cost {
  const working = calculateWorking(input);
  const material = sumIfKnown(working.materials.map(line => line.taking.cost));
  const electricity = sum(working.machines.map(line => line.electricity ?? ZERO));
  const wear = sum(working.machines.map(line => line.wear ?? ZERO));
  const failures = calculateFailureCost(input, sumIfKnown([material, electricity, wear]));
  const labor = sum(working.labor.map(line => line.cost ?? ZERO));
  const extras = sumIfKnown(
    working.extras.map(line => (line.stock ? line.cost : (line.cost ?? ZERO))),
  );
  return {
    material,
    electricity,
    wear,
    failures,
    labor,
    extras,
    total: sumIfKnown([material, electricity, wear, failures, labor, extras]),
    estimated: [...working.materials, ...working.extras].some(line => line.taking?.estimated),
    omitted: listOmittedCosts(working),
    working,
  };
}
