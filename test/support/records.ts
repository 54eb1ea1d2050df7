import { create, update } from '@/domain/records/change';

export const T0 = Date.UTC(2025, 0, 6, 9);

export const settings = fields => update('settings', 'main', fields);

export const item = (id, fields = {}) =>
  create('item', id, {
    category: 'filament',
    name: id,
    unit: 'g',
    type: 'PLA',
    brand: '',
    color: null,
    density: null,
    emptySpoolGrams: null,
    minQty: null,
    shelf: '',
    archived: false,
    ...fields,
  });

export const entry = (id, itemId, type, qty, fields = {}) =>
  create('entry', id, { itemId, type, qty, at: T0, voided: false, ...fields });

export const printer = (id, fields = {}) =>
  create('machine', id, {
    type: 'printer',
    tech: 'fdm',
    name: id,
    brand: '',
    model: '',
    watts: '105',
    wattsEstimated: false,
    lifetimeHours: '5000',
    purchaseCost: '900',
    archived: false,
    ...fields,
  });

export const client = (id, fields = {}) =>
  create('client', id, {
    name: id,
    phone: '',
    email: '',
    category: '',
    archived: false,
    ...fields,
  });

export const order = (id, number, fields = {}) =>
  create('order', id, {
    number,
    clientId: null,
    status: 'new',
    statusAt: T0,
    placedAt: T0,
    color: null,
    deadline: null,
    notes: '',
    ...fields,
  });

export const job = (fields = {}) => ({
  tech: 'fdm',
  quantity: 1,
  piecesPerPlate: 1,
  fullPlates: false,
  materials: [],
  machines: [],
  labor: [],
  extras: [],
  ...fields,
});

export const orderLine = (id, orderId, fields = {}) =>
  create('orderLine', id, {
    orderId,
    name: id,
    job: job(),
    source: null,
    modelId: null,
    soldFromStock: false,
    ...fields,
  });
