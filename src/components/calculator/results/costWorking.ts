import { exact, sumIfKnown, type Exact } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import type { CostLine, Quote } from '@/domain/pricing/quote';
import type { Unit } from '@/domain/records/calculationFields';
import type { Taking } from '@/domain/stock/queue';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';

/** One part of a breakdown line, with the formula that gives its amount. */
export interface WorkingRow {
  title?: string;
  formula: string;
  amount: Exact | null;
}

interface StockItem {
  itemId: string;
  name: string;
  unit: Unit;
}

const t = i18next.getFixedT(null, 'calculator');

function describeTaking(item: StockItem, taking: Taking, quote: Quote, format: Format): WorkingRow {
  function describeDraw(qty: Exact, unitPrice: Exact | null, isEstimated: boolean): string {
    const values = {
      qty: format.quantity(qty, item.unit),
      price: format.unitPrice(unitPrice, item.unit),
    };
    if (unitPrice === null) {
      return t('working.unpricedDraw', values);
    }
    return t(isEstimated ? 'working.estimatedDraw' : 'working.draw', values);
  }

  const parts = taking.draws.map(({ qty, batch }) =>
    describeDraw(qty, batch.total?.over(batch.size) ?? null, batch.estimated),
  );
  if (taking.shortage.isPositive()) {
    parts.push(describeDraw(taking.shortage, quote.input.getStock(item.itemId).newestPrice, true));
  }
  return { title: item.name, formula: parts.join(' + '), amount: taking.cost };
}

function describeMaterials(quote: Quote, format: Format): WorkingRow[] {
  return quote.cost.working.materials.flatMap(({ itemId, taking }) => {
    const item = quote.job.materials.find(line => line.itemId === itemId);
    return item && taking.qty.isPositive() ? describeTaking(item, taking, quote, format) : [];
  });
}

function describeElectricity({ cost, job, input }: Quote, format: Format): WorkingRow[] {
  if (input.kwhPrice === null) {
    return [];
  }
  return cost.working.machines.map((machine, index) => ({
    title: job.machines[index]?.name,
    formula: t('working.electricity', {
      watts: format.number(machine.watts),
      time: format.duration(machine.hours.times(3600)),
      tariff: format.rate(input.kwhPrice),
    }),
    amount: machine.electricity,
  }));
}

function describeWear({ cost, job }: Quote, format: Format): WorkingRow[] {
  return cost.working.machines.flatMap((machine, index) => {
    const values = {
      purchaseCost: format.money(machine.purchaseCost),
      lifetime: format.number(machine.lifetimeHours),
      upkeep: format.rate(machine.upkeepPerHour),
      time: format.duration(machine.hours.times(3600)),
    };
    const parts: string[] = [];
    if (machine.purchaseCost !== null) {
      parts.push(t('working.wear', values));
    }
    if (exact(machine.upkeepPerHour).isPositive()) {
      parts.push(t('working.upkeep', values));
    }
    const title = job.machines[index]?.name;
    return parts.length > 0 ? { title, formula: parts.join(' + '), amount: machine.wear } : [];
  });
}

function describeFailures({ cost, input }: Quote, format: Format): WorkingRow[] {
  const printCost = sumIfKnown([cost.material, cost.electricity, cost.wear]);
  if (exact(input.failurePct).isZero() || printCost?.isZero()) {
    return [];
  }
  const formula = t('working.failures', {
    printCost: format.money(printCost),
    failed: format.percent(input.failurePct, RULES.share.places),
    succeeded: format.percent(exact(100).minus(input.failurePct), RULES.share.places),
  });
  return [{ title: t('working.failuresTitle'), formula, amount: cost.failures }];
}

function describeLabor({ cost }: Quote, format: Format): WorkingRow[] {
  return cost.working.labor
    .filter(line => line.rate !== null)
    .map(line => ({
      title: t(`labor.kinds.${line.kind}`),
      formula: t('working.labor', {
        minutes: format.number(line.minutes),
        multiplier: t(`working.count.${line.per}`, { count: line.count }),
        rate: format.rate(line.rate),
      }),
      amount: line.cost,
    }));
}

function describeExtras(quote: Quote, format: Format): WorkingRow[] {
  return quote.cost.working.extras.flatMap((line, index) => {
    const item = quote.job.extras[index]?.stock;
    if (item && line.taking?.qty.isPositive()) {
      return describeTaking(item, line.taking, quote, format);
    }
    if (item || line.amount === null) {
      return [];
    }
    const formula = t('working.product', {
      amount: format.rate(line.amount),
      multiplier: t(`working.count.${line.per}`, { count: line.count }),
    });
    return { title: t(`extras.kinds.${line.kind}`), formula, amount: line.cost };
  });
}

const DESCRIBERS = {
  material: describeMaterials,
  electricity: describeElectricity,
  wear: describeWear,
  failures: describeFailures,
  labor: describeLabor,
  extras: describeExtras,
};

/** Returns the parts of `line` that have their inputs. */
export function describeCostLine(line: CostLine, quote: Quote, format: Format): WorkingRow[] {
  return DESCRIBERS[line](quote, format);
}
