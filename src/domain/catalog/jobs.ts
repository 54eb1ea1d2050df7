import { exact } from '../numbers/exact';
import { blankCalculation, buildStockLine, jobOf } from '../pricing/calculation';
import type { Job, Source } from '../records/calculationFields';
import { keyedEntries } from '../records/keyedEntries';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { isMaterial, type Item } from '../stock/items';
import { isSaleExtra } from '../stock/jobDemand';

export type Model = Row<'model'>;

export function requireModel(records: Records, modelId: string): Model {
  const model = records.get('model', modelId);
  if (!model) {
    throw new Refusal('catalog:errors.modelMissing');
  }
  return model;
}

/** Returns the model of finished good `itemId`; an archived one only if it has no other. */
export function findSaleModel(records: Records, itemId: string): Model | undefined {
  const models = records.where('model', 'itemId', itemId);
  return models.find(model => !model.archived) ?? models[0];
}

/** Returns each component of `model` with the quantity that one piece takes. */
export function listComponents(records: Records, model: Model): { item: Item; qty: string }[] {
  return keyedEntries(model, 'component').flatMap(([itemId, qty]) => {
    const item = records.get('item', itemId);
    return item ? { item, qty } : [];
  });
}

/** Returns the template that supplies the rates and pricing of `model`, if it has one. */
export function getModelSource(records: Records, model: Model | undefined): Source | null {
  const template = records.get('template', model?.templateId);
  return template ? { kind: 'template', id: template.id } : null;
}

/**
 * Returns the job that makes `quantity` pieces of a model. Its components supply the stock; its
 * template supplies machines, labor, extras with a fixed amount and per-order stock extras.
 */
export function buildModelJob(records: Records, modelId: string, quantity: number): Job {
  const model = requireModel(records, modelId);
  const components = listComponents(records, model);
  const tech = components.some(({ item }) => item.category === 'resin') ? 'sla' : 'fdm';
  const baseJob = jobOf(
    records,
    records.get('template', model.templateId) ?? blankCalculation(tech),
  );
  const materials = components
    .filter(({ item }) => isMaterial(item.category))
    .map(({ item, qty }) =>
      buildStockLine(item, exact(qty).times(baseJob.piecesPerPlate).toDecimal()),
    );
  const componentExtras = components
    .filter(({ item }) => !isMaterial(item.category))
    .map(({ item, qty }): Job['extras'][number] => ({
      key: `component~${item.id}`,
      kind: item.category === 'packaging' ? 'packaging' : 'consumables',
      per: 'piece',
      stock: buildStockLine(item, exact(qty).toDecimal()),
    }));
  const templateExtras = baseJob.extras.filter(extra => !extra.stock || extra.per === 'order');
  return {
    ...baseJob,
    quantity,
    fullPlates: false,
    materials,
    extras: [...componentExtras, ...templateExtras],
  };
}

/**
 * Returns the job of an order line that sells `quantity` pieces of finished good `itemId`. It takes
 * no other stock, but bears the typed sale extras that the cost of the goods excludes.
 */
export function buildStockSaleJob(records: Records, itemId: string, quantity: number): Job {
  const item = records.get('item', itemId);
  if (item?.category !== 'finished') {
    throw new Refusal('catalog:errors.notFinishedGood');
  }
  const template = records.get('template', findSaleModel(records, itemId)?.templateId);
  const templateExtras = template ? jobOf(records, template).extras : [];
  return {
    ...jobOf(records, blankCalculation()),
    quantity,
    materials: [buildStockLine(item, '1')],
    extras: templateExtras.filter(extra => isSaleExtra(extra) && !extra.stock),
  };
}
