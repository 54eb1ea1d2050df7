import { blankCalculation } from '@/domain/pricing/calculation';
import { create } from '@/domain/records/change';
import { entry, item, printer, settings } from './records';

/** 200 W at 0.25/kWh is 0.05 an hour, wear is 0.20 an hour, and PLA is 0.02 a gram. */
export const WORKSHOP_CHANGES = [
  settings({ kwhPrice: '0.25', 'laborRate:operator': '18' }),
  printer('mk4', { name: 'Prusa MK4', watts: '200', purchaseCost: '1000' }),
  item('pla', { name: 'PLA Black' }),
  entry('receipt1', 'pla', 'receipt', '1000', { paid: '20' }),
];

/** In `WORKSHOP_CHANGES` this costs 3.00 + 0.20 + 0.80 = 4.00, and sells for 6.00. */
export function buildCalculation(fields = {}) {
  return {
    ...blankCalculation(),
    printerId: 'mk4',
    seconds: '14400',
    'material:0': { itemId: 'pla', qty: '150' },
    ...fields,
  };
}

export function buildDraftChange(fields = {}, id = 'draft1') {
  return create('draft', id, buildCalculation(fields));
}
