import { sumIfKnown, type Exact } from '../numbers/exact';
import { freezeMoney } from '../pricing/freeze';
import { create, type Action, type Change } from '../records/change';
import type { Fields, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { getStock, sumOtherProductionCosts } from '../stock/getStock';
import { buildItemFields } from '../stock/items';
import { calculateJobDemand, isSaleExtra } from '../stock/jobDemand';
import { buildDeductionChange } from '../stock/orderDeduction';
import { listPendingDeductions } from '../stock/pendingDeductions';
import { getProductionReceiptId, isLineInStock } from '../stock/productionRuns';
import { getShortageCoveringTime } from '../stock/shortages';
import { buildModelJob, getModelSource, requireModel, type Model } from './jobs';

type Production = Fields<'production'>;

/** Returns the frozen calculation for making `quantity` pieces of a model for stock. */
export function planProduction(records: Records, modelId: string, quantity: number): Production {
  const model = requireModel(records, modelId);
  const orderJob = buildModelJob(records, modelId, quantity);
  const extras = orderJob.extras.filter(extra => !isSaleExtra(extra));
  const calculation = { job: { ...orderJob, extras }, source: getModelSource(records, model) };
  const { cost } = freezeMoney(records, calculation, null);
  return { ...calculation, cost, itemId: model.itemId, lineId: null };
}

/** Returns what the receipt of `production` would cost now, or null if that is unknown. */
export function estimateProductionCost({ cost }: Production): Exact | null {
  if (!cost) {
    return null;
  }
  return sumIfKnown([cost.material, cost.stockExtras, sumOtherProductionCosts(cost)]);
}

export function getPiecesPerPlate(records: Records, model: Model): number {
  return records.get('template', model.templateId)?.piecesPerPlate ?? 1;
}

/** Returns the current cost of one piece of `model` when a full plate is made. */
export function estimatePieceCost(records: Records, model: Model): Exact | null {
  const quantity = getPiecesPerPlate(records, model);
  const plateCost = estimateProductionCost(planProduction(records, model.id, quantity));
  return plateCost?.over(quantity) ?? null;
}

/** The receipt stores no amount: `getStock` derives it from the production and its uses. */
function createProduction(
  productionId: string,
  production: Production,
  receiptFields: { at: number; orderId?: string },
): Change[] {
  return [
    create('production', productionId, production),
    create('entry', getProductionReceiptId(productionId), {
      ...receiptFields,
      type: 'receipt',
      itemId: production.itemId,
      qty: String(production.job.quantity),
      voided: false,
      productionId,
    }),
  ];
}

/**
 * Uses the components of `quantity` pieces of a model and receives them as finished goods. With
 * `coversShortage`, pieces that were already sold beyond the stock are drawn from this batch.
 */
export function moveModelToStock(
  modelId: string,
  quantity: number,
  { coversShortage = false } = {},
): Action {
  return ({ records, now, newId }) => {
    const productionId = newId();
    const production = planProduction(records, modelId, quantity);
    const uses = calculateJobDemand(production.job).map(({ itemId, qty }) =>
      create('entry', newId(), {
        type: 'use',
        itemId,
        qty: qty.toDecimal(),
        at: now,
        voided: false,
        productionId,
      }),
    );
    const stock = getStock(records, production.itemId);
    const at = coversShortage ? getShortageCoveringTime(stock, now) : now;
    return [...uses, ...createProduction(productionId, production, { at })];
  };
}

export function canMoveLineToStock(records: Records, line: Row<'orderLine'>): boolean {
  return !line.soldFromStock && !isLineInStock(records, line.id);
}

/** Returns the finished good of the line's model, or else one with the line's name. */
export function findLineFinishedGoodId(records: Records, line: Row<'orderLine'>): string | null {
  const model = records.get('model', line.modelId);
  if (model) {
    return model.itemId;
  }
  const goods = records.where('item', 'category', 'finished');
  return goods.find(item => item.name === line.name && !item.archived)?.id ?? null;
}

/**
 * Receives an order line's pieces as finished good `itemId`, or as a new one if `itemId` is null.
 * It shares the line's deductions, and makes only those still pending. All ids are derived from
 * `lineId`, so two offline devices move the line once.
 */
export function moveLineToStock(lineId: string, itemId: string | null): Action {
  return ({ records, now }) => {
    const line = records.get('orderLine', lineId);
    if (!line || !canMoveLineToStock(records, line)) {
      return [];
    }
    const generation = records.where('production', 'lineId', lineId).length;
    const productionId = `${lineId}~production${generation}`;
    const goodId = itemId ?? `${productionId}~item`;
    if (calculateJobDemand(line.job).some(demand => demand.itemId === goodId)) {
      const name = records.get('item', goodId)?.name ?? '';
      throw new Refusal('catalog:errors.containsItself', { name });
    }
    const { job, source, cost, orderId } = line;
    const production = { job, source, cost, itemId: goodId, lineId };
    const deductions = listPendingDeductions(records, orderId).filter(
      deduction => deduction.line.id === lineId,
    );
    return [
      create('item', goodId, buildItemFields('finished', { name: line.name })),
      ...deductions.map(deduction => buildDeductionChange(deduction, now)),
      ...createProduction(productionId, production, { at: now, orderId }),
    ];
  };
}
