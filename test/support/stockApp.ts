import { order, orderLine } from './records';
import { buildPlaJob } from './stock';

/** Order #1, with one line that takes `grams` of item `pla` and is quoted at `materialCost`. */
export function buildPlaOrder(grams, materialCost) {
  const cost = {
    material: materialCost,
    electricity: '0',
    wear: '0',
    failures: '0',
    labor: '0',
    stockExtras: '0',
    otherExtras: '0',
    total: materialCost,
    wearByMachine: [],
  };
  return [
    order('order', 1),
    orderLine('line', 'order', { name: 'Vase', job: buildPlaJob(grams), cost, price: null }),
  ];
}
