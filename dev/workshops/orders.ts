import { dayOf } from '@/domain/days';
import { freezeMoney } from '@/domain/pricing/freeze';
import { materialNeeds, runsOf } from '@/domain/pricing/jobSize';
import type { Job } from '@/domain/records/calculationFields';
import type { Row } from '@/domain/records/kinds';
import { isActiveStatus, ORDER_STATUSES } from '@/domain/records/orderFields';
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
  const finalStatus = random.chance(0.05) ? 'cancelled' : 'delivered';
  // Every third recent order is closed, so that the current month has revenue.
  const isOpen = now - placedAt < 28 * DAY && number % 3 !== 1;
  const status = isOpen ? random.pick(ORDER_STATUSES.filter(isActiveStatus)) : finalStatus;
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

/** Adds the stock uses and the finished print job of `line`, completed at `completedAt`. */
function addCompletedWork(builder: WorkshopBuilder, line: Row<'orderLine'>, completedAt: number) {
  const { orderId, job } = line;
  for (const [itemId, demand] of materialNeeds(job)) {
    const qty = demand.toDecimal();
    const fields = { itemId, qty, plannedQty: qty, at: completedAt, orderId, lineId: line.id };
    const entryId = getDeductionId(line.id, itemId, 0);
    builder.add('entry', { ...fields, type: 'use', voided: false }, completedAt, entryId);
  }
  for (const { machineId, seconds: plateSeconds } of job.machines) {
    const seconds = runsOf(job).times(plateSeconds).round(0).toNumber();
    const startedAt = completedAt - seconds * 1000;
    const fields = { orderId, machineId, startedAt, seconds, endedAt: completedAt };
    builder.add('printJob', { ...fields, state: 'finished' }, startedAt);
  }
}

/** Adds `orderCount` evenly spaced orders. Ready and delivered ones have been printed. */
export function addOrders(builder: WorkshopBuilder, orderCount: number): void {
  const materials = builder.records.all('item').filter(item => item.unit !== 'pcs');
  const intervalMs = (builder.now - builder.start) / orderCount;
  const orders = Array.from({ length: orderCount }, (_, index) => {
    const placedAt = Math.round(builder.start + (index + 0.9) * intervalMs);
    return addOrder(builder, index + 1, placedAt, randomJob(builder, materials));
  });
  for (const { line, usedAt } of orders) {
    if (usedAt !== null) {
      addCompletedWork(builder, line, usedAt);
    }
  }
}
