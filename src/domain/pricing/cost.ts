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
import type { ExtraKind, LaborKind, Per } from '../records/calculationFields';
import { FifoQueue, type Taking } from '../stock/queue';
import type { Stock } from '../stock/replay';
import { countOf, materialNeeds, runsOf, type JobSize } from './jobSize';

interface MachineInput {
  watts: Numeric;
  purchaseCost: Numeric;
  lifetimeHours: Numeric;
  upkeepPerHour: Numeric;
  /** For one plate. */
  seconds: Numeric;
}

interface LaborInput {
  kind: LaborKind;
  minutes: Numeric;
  rate: Numeric;
  per: Per;
}

interface ExtraInput {
  kind: ExtraKind;
  per: Per;
  amount: Numeric;
  /** Taken from stock at its FIFO cost, in place of `amount`. */
  stock?: { itemId: string; qty: Numeric } | null;
}

export interface CostInput extends JobSize {
  places: number;
  kwhPrice: Numeric;
  failurePct: Numeric;
  materials: readonly { itemId: string; qty: Numeric }[];
  machines: readonly MachineInput[];
  labor: readonly LaborInput[];
  extras: readonly ExtraInput[];
  stockOf(itemId: string): Stock<unknown>;
}

/** Null marks what is unknown because some stock has no price. */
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
  /** The parts of each line, which add up to it. */
  working: {
    materials: { itemId: string; taking: Taking }[];
    machines: (MachineInput & { hours: Exact; electricity: Exact; wear: Exact })[];
    labor: (LaborInput & { count: number; cost: Exact })[];
    extras: (ExtraInput & { count: number; taking: Taking | null; cost: Exact | null })[];
  };
}

/** Rounds a running total once, and hands each part its share of it. */
function roundedShares(places: number): (part: Exact) => Exact {
  let total = ZERO;
  return part => {
    const before = total.round(places);
    total = total.plus(part);
    return total.round(places).minus(before);
  };
}

/** Lines that name the same item share its batches. */
function sharedStock(input: CostInput): (itemId: string, qty: Exact) => Taking {
  const queues = new Map<string, FifoQueue>();
  return (itemId, qty) => {
    const stock = input.stockOf(itemId);
    const queue = queues.get(itemId) ?? new FifoQueue(input.places, stock.lots);
    queues.set(itemId, queue);
    return queue.take(qty, stock.newestPrice);
  };
}

function costMachines(input: CostInput): Cost['working']['machines'] {
  const electricityShare = roundedShares(input.places);
  const wearShare = roundedShares(input.places);
  return input.machines.map(machine => {
    const hours = exact(machine.seconds).times(runsOf(input)).over(3600);
    const wearPerHour = exact(machine.purchaseCost)
      .over(machine.lifetimeHours)
      .plus(machine.upkeepPerHour);
    const kwh = hours.times(machine.watts).over(1000);
    return {
      ...machine,
      hours,
      electricity: electricityShare(kwh.times(input.kwhPrice)),
      wear: wearShare(wearPerHour.times(hours)),
    };
  });
}

function workOut(input: CostInput): Cost['working'] {
  const { places } = input;
  const take = sharedStock(input);
  return {
    materials: [...materialNeeds(input)].map(([itemId, qty]) => ({
      itemId,
      taking: take(itemId, qty),
    })),
    machines: costMachines(input),
    labor: input.labor.map(line => {
      const count = countOf(input, line.per);
      const cost = exact(line.minutes).times(count).times(line.rate).over(60);
      return { ...line, count, cost: cost.round(places) };
    }),
    extras: input.extras.map(line => {
      const count = countOf(input, line.per);
      const taking = line.stock
        ? take(line.stock.itemId, exact(line.stock.qty).times(count).round(QTY_PLACES))
        : null;
      const cost = taking ? taking.cost : exact(line.amount).times(count).round(places);
      return { ...line, count, taking, cost };
    }),
  };
}

export function costJob(input: CostInput): Cost {
  const working = workOut(input);
  const material = sumIfKnown(working.materials.map(line => line.taking.cost));
  const electricity = sum(working.machines.map(line => line.electricity));
  const wear = sum(working.machines.map(line => line.wear));
  const failureRate = percent(input.failurePct);
  const failures = failureRate.isZero()
    ? ZERO
    : material &&
      sum([material, electricity, wear])
        .times(failureRate)
        .over(ONE.minus(failureRate))
        .round(input.places);
  const labor = sum(working.labor.map(line => line.cost));
  const extras = sumIfKnown(working.extras.map(line => line.cost));
  return {
    material,
    electricity,
    wear,
    failures,
    labor,
    extras,
    total: sumIfKnown([material, electricity, wear, failures, labor, extras]),
    estimated: [...working.materials, ...working.extras].some(line => line.taking?.estimated),
    working,
  };
}
