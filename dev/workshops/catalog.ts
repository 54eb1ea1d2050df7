import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { moveModelToStock } from '@/domain/catalog/production';
import { blankCalculation } from '@/domain/pricing/calculation';
import type { Fields, Row } from '@/domain/records/kinds';
import { buildItemFields } from '@/domain/stock/items';
import { DAY, type WorkshopBuilder } from './builder';

const MODELS = [
  {
    name: 'Flexi dragon',
    material: 'Silk Gold PLA',
    grams: 48,
    hours: 9,
    piecesPerPlate: 4,
    magnetCount: 0,
  },
  {
    name: 'Hex coaster',
    material: 'Matte Black PLA',
    grams: 22,
    hours: 4,
    piecesPerPlate: 6,
    magnetCount: 0,
  },
  {
    name: 'Fridge clip',
    material: 'Signal Red PLA',
    grams: 6,
    hours: 3,
    piecesPerPlate: 20,
    magnetCount: 2,
  },
];

const PRODUCTION_DAYS_AGO = [26, 8];

/** Adds a consumable that the production runs leave below its minimum. */
function addMagnets(builder: WorkshopBuilder): Row<'item'> {
  const fields = buildItemFields('consumable', {
    name: 'Magnet 6 × 3 mm',
    minQty: '40',
    shelf: 'C1',
  });
  const item = builder.add('item', fields);
  builder.add('entry', {
    itemId: item.id,
    type: 'receipt',
    qty: '100',
    paid: '8.5',
    at: builder.start,
    voided: false,
  });
  return item;
}

function addModel(builder: WorkshopBuilder, spec: (typeof MODELS)[number], magnetId: string) {
  const { name, grams, piecesPerPlate, magnetCount } = spec;
  const [material] = builder.records.where('item', 'name', spec.material);
  const [printer] = builder.records.where('machine', 'tech', 'fdm');
  if (!material || !printer) {
    throw new Error(`Model "${name}" requires item "${spec.material}" and an FDM printer`);
  }
  const template = builder.add('template', {
    ...blankCalculation(),
    name,
    printerId: printer.id,
    seconds: String(spec.hours * 3600),
    quantity: piecesPerPlate,
    piecesPerPlate,
    'material:main': { itemId: material.id, qty: String(grams * piecesPerPlate) },
    'labor:operator': { minutes: '10', per: 'plate' },
  });
  const finishedGood = builder.add('item', buildItemFields('finished', { name, shelf: 'D1' }));
  const model: Fields<'model'> = {
    name,
    itemId: finishedGood.id,
    templateId: template.id,
    archived: false,
  };
  model[`component:${material.id}`] = String(grams);
  if (magnetCount > 0) {
    model[`component:${magnetId}`] = String(magnetCount);
  }
  return builder.add('model', model);
}

function addProduction(builder: WorkshopBuilder, modelId: string, quantity: number, now: number) {
  let idCount = 0;
  const changes = moveModelToStock(
    modelId,
    quantity,
  )({
    records: builder.records,
    access: BUILT_IN_ROLES.owner,
    userId: null,
    deviceId: 'madeupdata',
    now,
    newId: () => `${modelId}-${now}-${idCount++}`,
  });
  for (const { kind, id, fields } of changes) {
    builder.add(kind, fields as Fields<typeof kind>, now, id);
  }
}

/** Adds catalog models, each with a template and two plates of finished goods. */
export function addCatalog(builder: WorkshopBuilder): void {
  const magnets = addMagnets(builder);
  for (const spec of MODELS) {
    const model = addModel(builder, spec, magnets.id);
    for (const daysAgo of PRODUCTION_DAYS_AGO) {
      addProduction(builder, model.id, spec.piecesPerPlate, builder.now - daysAgo * DAY);
    }
  }
}
