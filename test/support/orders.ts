import { blankCalculation } from '@/domain/pricing/calculation';
import { create } from '@/domain/records/change';
import { entry, item, job, orderLine, printer, settings } from './records';

export const MARKUP_NAME = '<img src=x onerror=alert(1)>';
export const KEYCHAIN_SOURCE = { kind: 'template', id: 'keychain' };

/** One keychain costs 2.00 in PLA and 0.36 in wear, and sells for 10.00. */
const createKeychainTemplate = (fields = {}) =>
  create('template', 'keychain', {
    ...blankCalculation(),
    name: 'Keychain',
    printerId: 'MK4',
    seconds: '7200',
    'material:a': { itemId: 'PLA', qty: '100' },
    pricing: { mode: 'manual', value: '10' },
    ...fields,
  });

export const createKeychainWorkshop = (templateFields = {}) => [
  settings({ kwhPrice: '0' }),
  item('PLA'),
  entry('spool', 'PLA', 'receipt', '1000', { paid: '20' }),
  printer('MK4'),
  createKeychainTemplate(templateFields),
];

/** A vase takes 50 g of PLA. Five are in stock at 3.00 each. */
export const createVaseCatalog = () => [
  ...createKeychainWorkshop(),
  item('vase', { category: 'finished', unit: 'pcs' }),
  entry('made', 'vase', 'receipt', '5', { paid: '15' }),
  create('model', 'model', {
    name: 'Vase',
    itemId: 'vase',
    templateId: 'keychain',
    'component:PLA': '50',
    archived: false,
  }),
];

/** A frozen price for one piece at `amount`, with no discount, fee or tax unless overridden. */
export const buildPrice = (amount, overrides = {}) => ({
  listUnitPrice: amount,
  discountPct: '0',
  unitPrice: amount,
  subtotal: amount,
  tax: '0',
  fees: '0',
  total: amount,
  taxTerms: { kind: 'share', pct: '0' },
  feeTerms: { marketplacePct: '0', acquiringPct: '0', feePerOrder: '0', feePerPiece: '0' },
  ...overrides,
});

export const buildCost = amount => ({
  material: '0',
  electricity: '0',
  wear: '0',
  failures: '0',
  labor: amount,
  stockExtras: '0',
  otherExtras: '0',
  total: amount,
  wearByMachine: [],
});

/** 4 × 22.50 after a 10% discount, plus 20% tax: 108.00. It costs 37.41 and has 5.43 in fees. */
export const createTaxedLine = (lineId, orderId, fields = {}) =>
  orderLine(lineId, orderId, {
    name: 'Camera mount',
    job: job({ quantity: 4 }),
    cost: buildCost('37.41'),
    price: buildPrice('22.5', {
      listUnitPrice: '25',
      discountPct: '10',
      subtotal: '90',
      tax: '18',
      fees: '5.43',
      total: '108',
      taxTerms: { kind: 'added', pct: '20' },
    }),
    ...fields,
  });

export const WORKSHOP_BILLING = {
  name: 'Sample Prints',
  legalName: 'Sample Prints LLC',
  taxId: 'US-12-3456789',
  address: '12 Example Street\nSpringfield 01101',
  bank: 'Example Bank, account 000123456',
  footer: 'Payment within 14 days. Thank you!',
};

export const CLIENT_BILLING = {
  name: 'Café Пример',
  legalName: 'Café Пример GmbH',
  taxId: 'DE999999999',
  address: 'Musterstraße 1\n10115 Berlin',
};
