import { create } from '@/domain/records/change';
import { job, order, orderLine } from './records';

const NO_FEES = { marketplacePct: '0', acquiringPct: '0', feePerOrder: '0', feePerPiece: '0' };

export const MID_MARCH = new Date(2025, 2, 15, 12).getTime();

export function buildPrice(total, { tax = '0', taxKind = 'share', fees = '0' } = {}) {
  return {
    listUnitPrice: total,
    discountPct: '0',
    unitPrice: total,
    subtotal: total,
    tax,
    fees,
    total,
    taxTerms: { kind: taxKind, pct: '0' },
    feeTerms: NO_FEES,
  };
}

/** All of `total` is material unless `parts` says otherwise. */
export function buildCost(total, parts = {}) {
  return {
    material: total,
    electricity: '0',
    wear: '0',
    failures: '0',
    labor: '0',
    stockExtras: '0',
    otherExtras: '0',
    total,
    wearByMachine: [],
    ...parts,
  };
}

export function buildJobOnMachines(machineIds, seconds = '3600', fields = {}) {
  const machines = machineIds.map(machineId => ({ machineId, name: machineId, seconds }));
  return job({ machines, ...fields });
}

/** Returns the changes for order `order{number}`, whose lines are `order{number}-{index}`. */
export function buildDeliveredOrder(number, lines, orderFields = {}) {
  const orderId = `order${number}`;
  return [
    order(orderId, number, { status: 'delivered', statusAt: MID_MARCH, ...orderFields }),
    ...lines.map((fields, index) =>
      orderLine(`${orderId}-${index}`, orderId, { name: 'Vase', cost: buildCost('0'), ...fields }),
    ),
  ];
}

export function buildPayment(orderNumber, kind, amount, at = MID_MARCH) {
  const orderId = `order${orderNumber}`;
  return create('payment', `${orderId}-${kind}-${at}`, { orderId, kind, amount, at });
}
