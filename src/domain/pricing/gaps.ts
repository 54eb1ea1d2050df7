import { sum, type Exact } from '../numbers/exact';
import type { ExtraKind, Job, LaborKind, Unit } from '../records/calculationFields';
import { keyedEntries } from '../records/keyedEntries';
import type { Records } from '../records/records';
import type { Taking } from '../stock/queue';
import type { Calculation } from './calculation';
import type { Cost } from './cost';
import { listMaterialLines, TECH_MATERIALS } from './defaults';
import { isStockExtra } from './edits';

type MaterialGapType =
  'material' | 'unmatchedMaterial' | 'mismatchedMaterial' | 'materialQty' | 'estimatedQty';

/** An input that is missing or estimated, so that the cost is incomplete or approximate. */
export type Gap =
  | { type: 'printer' | 'time' | 'tariff' | 'deletedChannel' }
  | { type: MaterialGapType; lineKey: string; lineIndex: number; name: string | null }
  | { type: 'machineLine'; lineKey: string; lineIndex: number }
  | { type: 'extraLine'; lineKey: string; kind: ExtraKind }
  | { type: 'laborRate'; kind: LaborKind }
  | { type: 'purchaseCost'; machineId: string; name: string }
  | { type: 'unpricedStock' | 'estimatedPrice'; itemId: string; name: string }
  | { type: 'shortage'; itemId: string; name: string; qty: Exact; unit: Unit };

function findMaterialGaps(records: Records, calculation: Calculation): Gap[] {
  return listMaterialLines(calculation).flatMap(([lineKey, line], lineIndex) => {
    const item = records.get('item', line.itemId);
    const types: MaterialGapType[] = [];
    if (!item) {
      types.push(line.unmatchedName ? 'unmatchedMaterial' : 'material');
    } else if (item.unit !== TECH_MATERIALS[calculation.tech].unit) {
      types.push('mismatchedMaterial');
    }
    if (line.qty === null) {
      types.push('materialQty');
    } else if (line.estimated) {
      types.push('estimatedQty');
    }
    const name = item?.name ?? line.unmatchedName ?? null;
    return types.map(type => ({ type, lineKey, lineIndex, name }));
  });
}

function findMachineGaps(records: Records, calculation: Calculation): Gap[] {
  const gaps: Gap[] = [];
  if (!records.get('machine', calculation.printerId)) {
    gaps.push({ type: 'printer' });
  }
  if (calculation.seconds === null) {
    gaps.push({ type: 'time' });
  }
  keyedEntries(calculation, 'machine').forEach(([lineKey, line], lineIndex) => {
    if (!records.get('machine', line.machineId) || line.seconds === null) {
      gaps.push({ type: 'machineLine', lineKey, lineIndex });
    }
  });
  return gaps;
}

function findExtraGaps(records: Records, calculation: Calculation, canSeeMoney: boolean): Gap[] {
  return keyedEntries(calculation, 'extra')
    .filter(([lineKey, line]) => {
      if (isStockExtra(line)) {
        return !records.get('item', line.itemId) || line.qty === null;
      }
      return canSeeMoney && calculation[`extraAmount:${lineKey}`] == null;
    })
    .map(([lineKey, line]) => ({ type: 'extraLine', lineKey, kind: line.kind }));
}

function groupTakingsByItem({ materials, extras }: Cost['working']): Map<string, Taking[]> {
  const takingsByItem = new Map(materials.map(({ itemId, taking }) => [itemId, [taking]]));
  for (const { stock, taking } of extras) {
    if (stock && taking) {
      takingsByItem.set(stock.itemId, [...(takingsByItem.get(stock.itemId) ?? []), taking]);
    }
  }
  return takingsByItem;
}

function findStockGaps(records: Records, cost: Cost, canSeeMoney: boolean): Gap[] {
  const gaps: Gap[] = [];
  for (const [itemId, takings] of groupTakingsByItem(cost.working)) {
    const item = records.get('item', itemId);
    if (!item) {
      continue;
    }
    const { name, unit } = item;
    const draws = takings.flatMap(taking => taking.draws);
    if (canSeeMoney && takings.some(taking => taking.cost === null)) {
      gaps.push({ type: 'unpricedStock', itemId, name });
    } else if (canSeeMoney && draws.some(draw => draw.batch.estimated)) {
      gaps.push({ type: 'estimatedPrice', itemId, name });
    }
    const qty = sum(takings.map(taking => taking.shortage));
    if (qty.isPositive()) {
      gaps.push({ type: 'shortage', itemId, name, qty, unit });
    }
  }
  return gaps;
}

function findRateGaps(job: Job, cost: Cost): Gap[] {
  const gaps: Gap[] = [];
  if (cost.omitted.includes('electricity')) {
    gaps.push({ type: 'tariff' });
  }
  const unpricedMachines = job.machines.filter(
    (_, index) => cost.working.machines[index]?.purchaseCost === null,
  );
  const namesById = new Map(unpricedMachines.map(({ machineId, name }) => [machineId, name]));
  for (const [machineId, name] of namesById) {
    gaps.push({ type: 'purchaseCost', machineId, name });
  }
  for (const { kind, rate } of cost.working.labor) {
    if (rate === null) {
      gaps.push({ type: 'laborRate', kind });
    }
  }
  return gaps;
}

function isEstimate({ type }: Gap): boolean {
  return type === 'estimatedQty' || type === 'estimatedPrice' || type === 'shortage';
}

/** Lists the gaps of `calculation`, estimates last. Money gaps require `canSeeMoney`. */
export function findGaps(
  records: Records,
  calculation: Calculation,
  { job, cost }: { job: Job; cost: Cost },
  canSeeMoney: boolean,
): Gap[] {
  const gaps = [
    ...findMaterialGaps(records, calculation),
    ...findMachineGaps(records, calculation),
    ...findExtraGaps(records, calculation, canSeeMoney),
    ...findStockGaps(records, cost, canSeeMoney),
  ];
  if (canSeeMoney) {
    gaps.push(...findRateGaps(job, cost));
  }
  if (calculation.channelId && !records.get('channel', calculation.channelId)) {
    gaps.push({ type: 'deletedChannel' });
  }
  return [...gaps.filter(gap => !isEstimate(gap)), ...gaps.filter(isEstimate)];
}
