import { exact, QTY_PLACES, ZERO, type Decimal } from '../numbers/exact';
import { jobOf } from '../pricing/calculation';
import { create, update, type Action } from '../records/change';
import { keyedEntries } from '../records/keyedEntries';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { buildItemFields } from '../stock/items';
import { calculateJobDemand } from '../stock/jobDemand';
import { requireModel, type Model } from './jobs';

interface Component {
  itemId: string;
  /** What one piece takes. */
  qty: Decimal;
}

interface ModelInput {
  name: string;
  templateId: string | null;
  components: readonly Component[];
}

type ComponentFields = Record<`component:${string}`, Decimal | null>;

export function findModelByItem(records: Records, itemId: string): Model | undefined {
  return records.where('model', 'itemId', itemId).find(model => !model.archived);
}

/** Whether `componentId` is `itemId`, or its model contains `itemId` at any depth. */
function containsItem(records: Records, componentId: string, itemId: string): boolean {
  const reachableIds = new Set([componentId]);
  for (const id of reachableIds) {
    for (const model of records.where('model', 'itemId', id)) {
      keyedEntries(model, 'component').forEach(([nextId]) => reachableIds.add(nextId));
    }
  }
  return reachableIds.has(itemId);
}

/** Sums repeated components. Throws a `Refusal` if one of them contains finished good `itemId`. */
function buildComponentFields(
  records: Records,
  itemId: string,
  components: readonly Component[],
): ComponentFields {
  const fields: ComponentFields = {};
  for (const component of components) {
    if (containsItem(records, component.itemId, itemId)) {
      const name = records.get('item', component.itemId)?.name ?? '';
      throw new Refusal('catalog:errors.containsItself', { name });
    }
    const fieldName = `component:${component.itemId}` as const;
    const total = exact(component.qty).plus(fields[fieldName] ?? ZERO);
    fields[fieldName] = total.toDecimal();
  }
  return fields;
}

/** Creates a model. It takes over a finished good of the same name that has no model yet. */
export function createModel(modelId: string, input: ModelInput): Action {
  return ({ records }) => {
    const name = input.name.trim();
    const existingGood = records
      .where('item', 'category', 'finished')
      .find(item => item.name === name && !item.archived && !findModelByItem(records, item.id));
    const itemId = existingGood?.id ?? `${modelId}~item`;
    return [
      create('item', itemId, buildItemFields('finished', { name })),
      create('model', modelId, {
        name,
        itemId,
        templateId: input.templateId,
        archived: false,
        ...buildComponentFields(records, itemId, input.components),
      }),
    ];
  };
}

/** Replaces the model's components. A new name also renames its finished good. */
export function updateModel(modelId: string, input: ModelInput): Action {
  return ({ records }) => {
    const model = requireModel(records, modelId);
    const name = input.name.trim();
    const componentFields = buildComponentFields(records, model.itemId, input.components);
    for (const [itemId] of keyedEntries(model, 'component')) {
      componentFields[`component:${itemId}`] ??= null;
    }
    const changes = [
      update('model', modelId, { name, templateId: input.templateId, ...componentFields }),
    ];
    if (name !== model.name) {
      changes.push(update('item', model.itemId, { name }));
    }
    return changes;
  };
}

/** Returns what one piece of template `templateId` takes, without its per-order extras. */
export function listTemplateComponents(records: Records, templateId: string): Component[] {
  const template = records.get('template', templateId);
  if (!template) {
    return [];
  }
  const job = jobOf(records, template);
  const extras = job.extras.filter(extra => extra.per !== 'order');
  const plateDemand = calculateJobDemand({ ...job, extras, quantity: job.piecesPerPlate });
  return plateDemand.map(({ itemId, qty }) => ({
    itemId,
    qty: qty.over(job.piecesPerPlate).toDecimal(QTY_PLACES),
  }));
}
