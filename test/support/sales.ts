import { create } from '@/domain/records/change';
import * as orders from './orders';
import { job, order, orderLine } from './records';

export const MID_MARCH = new Date(2025, 2, 15, 12).getTime();

export function buildPrice(total, { tax = '0', taxKind = 'share', fees = '0' } = {}) {
  return orders.buildPrice(total, { tax, fees, taxTerms: { kind: taxKind, pct: '0' } });
}

/** All of `total` is material unless `parts` says otherwise. */
export function buildCost(total, parts = {}) {
  return { ...orders.buildCost('0'), material: total, total, ...parts };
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
