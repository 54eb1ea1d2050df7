import {
  buildModelJob,
  buildStockSaleJob,
  findSaleModel,
  getModelSource,
  requireModel,
} from '../catalog/jobs';
import { jobOf } from '../pricing/calculation';
import { listCalculations } from '../pricing/defaults';
import { isEmptyJob } from '../pricing/quote';
import type { Records } from '../records/records';
import { byName } from '../search';
import { buildCalculationLine, type LineInput } from './lines';

export const LINE_ORIGINS = ['calculation', 'catalog', 'stock'] as const;
export type LineOrigin = (typeof LINE_ORIGINS)[number];

/** A record from which an order line can be built. */
export interface LineSource {
  kind: 'draft' | 'template' | 'model' | 'item';
  id: string;
  name: string;
  defaultQuantity: number;
}

function createSources(
  kind: LineSource['kind'],
  rows: readonly { id: string; name: string; quantity?: number }[],
): LineSource[] {
  return rows.map(({ id, name, quantity = 1 }) => ({ kind, id, name, defaultQuantity: quantity }));
}

/** Returns templates by name, then non-empty drafts with the latest edit first. */
function listCalculationSources(records: Records): LineSource[] {
  const templates = [...records.all('template')].sort(byName);
  const drafts = listCalculations(records, 'draft').filter(
    draft => draft.name !== '' || !isEmptyJob(jobOf(records, draft)),
  );
  return [...createSources('template', templates), ...createSources('draft', drafts)];
}

export function listLineSources(records: Records, origin: LineOrigin): LineSource[] {
  switch (origin) {
    case 'calculation':
      return listCalculationSources(records);
    case 'catalog': {
      const models = records.all('model').filter(model => !model.archived);
      return createSources('model', models.sort(byName));
    }
    case 'stock': {
      const items = records.where('item', 'category', 'finished').filter(item => !item.archived);
      return createSources('item', items.sort(byName));
    }
  }
}

export function buildLine(records: Records, source: LineSource, quantity: number): LineInput {
  const { kind, id, name } = source;
  switch (kind) {
    case 'draft':
    case 'template':
      return buildCalculationLine(records, { kind, id }, quantity);
    case 'model':
      return {
        name,
        job: buildModelJob(records, id, quantity),
        source: getModelSource(records, requireModel(records, id)),
        modelId: id,
        soldFromStock: false,
      };
    case 'item': {
      const model = findSaleModel(records, id);
      return {
        name,
        job: buildStockSaleJob(records, id, quantity),
        source: getModelSource(records, model),
        modelId: model?.id ?? null,
        soldFromStock: true,
      };
    }
  }
}
