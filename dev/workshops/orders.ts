import { dayOf } from '@/domain/days';
import { freezeMoney } from '@/domain/pricing/freeze';
import { materialNeeds } from '@/domain/pricing/jobSize';
import type { Job } from '@/domain/records/calculationFields';
import type { Row } from '@/domain/records/kinds';
import { ORDER_STATUSES } from '@/domain/records/orderFields';
import { getDeductionId } from '@/domain/stock/pendingDeductions';
import { DAY, type WorkshopBuilder } from './builder';
import { PRODUCTS } from './names';

function randomJob({ random, records }: WorkshopBuilder, materials: readonly Row<'item'>[]): Job {
  const { id: itemId, name, unit } = random.pick(materials);
  const tech = unit === 'g' ? 'fdm' : 'sla';
  const printer = random.pick(records.where('machine', 'tech', tech));
  const quantity = random.pick([1, 1, 2, 4, 10, 25]);
  return {
    tech,
    quantity,
    piecesPerPlate: Math.min(quantity, 10),
    fullPlates: false,
    materials: [{ itemId, name, unit, qty: String(random.between(300, 2400) / 10) }],
    machines: [
      { machineId: printer.id, name: printer.name, seconds: String(random.between(40, 600) * 60) },
    ],
    labor: [
      { kind: 'operator', minutes: '15', per: 'plate' },
      { kind: 'modeling', minutes: String(random.between(1, 8) * 10), per: 'order' },
    ],
    extras: [],
  };
}

function addOrder(builder: WorkshopBuilder, number: number, placedAt: number, job: Job) {
  const { random, records, now } = builder;
  const settled = random.chance(0.05) ? 'cancelled' : 'delivered';
  const status = now - placedAt < 21 * DAY ? random.pick(ORDER_STATUSES.slice(0, 6)) : settled;
  const statusAt = Math.min(now, placedAt + random.between(1, 6) * DAY);
  const clientId = random.pick(records.all('client')).id;
  const color = random.pick([null, null, 'red', 'green', 'blue'] as const);
  const deadline = dayOf(placedAt + random.between(10, 28) * DAY);
  const { id: orderId } = builder.add(
    'order',
    { number, clientId, status, statusAt, placedAt, color, deadline, notes: '' },
    placedAt,
  );
  const plain = {
    orderId,
    name: random.pick(PRODUCTS),
    job,
    source: null,
    modelId: null,
    soldFromStock: false,
  };
  const line = builder.add(
    'orderLine',
    { ...plain, ...freezeMoney(records, plain, clientId) },
    placedAt,
  );
  builder.add('statusChange', { orderId, from: null, to: status, at: statusAt }, statusAt);
  if (status === 'delivered' && line.price) {
    builder.add(
      'payment',
      { orderId, kind: 'payment', amount: line.price.total, at: statusAt },
      statusAt,
    );
  }
  return { line, usedAt: status === 'ready' || status === 'delivered' ? statusAt : null };
}

/** Orders spread evenly over the workshop's life. Those that are made have used their stock. */
export function addOrders(builder: WorkshopBuilder, count: number): void {
  const materials = builder.records.all('item').filter(item => item.unit !== 'pcs');
  const step = (builder.now - builder.start) / count;
  const orders = Array.from({ length: count }, (_, index) =>
    addOrder(
      builder,
      index + 1,
      Math.round(builder.start + (index + 0.9) * step),
      randomJob(builder, materials),
    ),
  );
  for (const { line, usedAt: at } of orders) {
    if (at !== null) {
      materialNeeds(line.job).forEach((need, itemId) => {
        const use = { itemId, qty: need.toDecimal(), at, orderId: line.orderId, lineId: line.id };
        builder.add(
          'entry',
          { ...use, type: 'use', plannedQty: use.qty, voided: false },
          at,
          getDeductionId(line.id, itemId, 0),
        );
      });
    }
  }
}
