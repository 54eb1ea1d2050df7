import { firstSettings } from '@/domain/records/firstSettings';
import { SOLE_ID } from '@/domain/records/kinds';
import { DAY, nth, WorkshopBuilder } from './builder';
import { addCatalog } from './catalog';
import { CLIENTS, ITEMS, PRINTERS } from './names';
import { addOrders } from './orders';

const SIZES = {
  sample: { orders: 60, clients: 8, items: 10, entries: 200, printers: 3, days: 150 },
  usual: { orders: 500, clients: 200, items: 30, entries: 5000, printers: 6, days: 730 },
  large: { orders: 5000, clients: 2000, items: 300, entries: 50_000, printers: 60, days: 730 },
};

export type WorkshopSize = keyof typeof SIZES;

/** A receipt, then a few uses, and so on; what is left covers the orders. */
function addItem(builder: WorkshopBuilder, index: number, entries: number): void {
  const { random, start, now } = builder;
  const [[category, name, type, color, price], suffix] = nth(ITEMS, index);
  const unit = ({ filament: 'g', resin: 'ml', packaging: 'pcs', consumable: 'pcs' } as const)[
    category
  ];
  const pack = unit === 'pcs' ? 100 : 1000;
  const { id: itemId } = builder.add('item', {
    category,
    name: name + suffix,
    unit,
    type,
    brand: '',
    color,
    density: null,
    emptySpoolGrams: unit === 'g' ? '250' : null,
    minQty: String(pack / 2),
    shelf: `${random.pick(['A', 'B', 'C'])}${random.between(1, 3)}`,
    archived: false,
  });
  for (let step = 0; step < entries; step += 1) {
    const at = Math.round(start + ((now - start - DAY) * step) / (entries - 1));
    const paid = String((price * random.between(85, 120)) / 100);
    const taken = String(Math.ceil((pack * random.between(6, 22)) / 100));
    const movement =
      step % 5 === 0
        ? ({ type: 'receipt', qty: String(pack), paid } as const)
        : ({ type: random.chance(0.1) ? 'waste' : 'use', qty: taken } as const);
    builder.add('entry', { itemId, at, voided: false, ...movement }, at);
  }
}

function addPrinter(builder: WorkshopBuilder, index: number): void {
  const [[brand, model, tech, watts, purchaseCost], suffix] = nth(PRINTERS, index);
  builder.add('machine', {
    type: 'printer',
    tech,
    name: `${brand} ${model}${suffix}`,
    brand,
    model,
    watts,
    wattsEstimated: tech === 'sla',
    lifetimeHours: '5000',
    purchaseCost,
    upkeepPerHour: '0.05',
    archived: false,
  });
}

function addClient(builder: WorkshopBuilder, index: number): void {
  builder.add('client', {
    name: nth(CLIENTS, index).join(''),
    phone: `+1 ${200 + Math.floor(index / 100)} 555 01${String(index % 100).padStart(2, '0')}`,
    email: `client${index + 1}@example.com`,
    category: builder.random.pick(['Retail', 'Business', '']),
    discountPct: builder.random.pick([null, null, '5', '10']),
    archived: false,
  });
}

/** The records of a made-up workshop. The same seed and time give the same one. */
export function generateWorkshop(size: WorkshopSize, seed: number, now: number) {
  const { orders, clients, items, entries, printers, days } = SIZES[size];
  const builder = new WorkshopBuilder(seed, now - days * DAY, now);
  const times = (count: number) => Array.from({ length: count }, (_, index) => index);
  const settings = {
    ...firstSettings('USD'),
    name: 'Sample Workshop',
    kwhPrice: '0.3',
    markupPct: '60',
    'laborRate:operator': '18',
    'laborRate:modeling': '30',
    'laborRate:painting': '25',
  };
  builder.add('settings', settings, builder.start, SOLE_ID);
  times(printers).forEach(index => addPrinter(builder, index));
  times(clients).forEach(index => addClient(builder, index));
  times(items).forEach(index =>
    addItem(builder, index, Math.ceil((entries - orders * 0.9) / items)),
  );
  addOrders(builder, orders);
  addCatalog(builder);
  return builder.rows;
}
