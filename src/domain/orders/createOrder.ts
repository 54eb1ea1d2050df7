import type { Source } from '../records/calculationFields';
import { create, type Action } from '../records/change';
import type { Fields } from '../records/kinds';
import type { Records } from '../records/records';
import {
  assertLineCount,
  buildCalculationLine,
  freezeLine,
  getCalculation,
  type LineInput,
} from './lines';

export type OrderDetails = Pick<Fields<'order'>, 'clientId' | 'deadline' | 'color' | 'notes'>;

export const EMPTY_ORDER_DETAILS: OrderDetails = {
  clientId: null,
  deadline: null,
  color: null,
  notes: '',
};

function getNextOrderNumber(records: Records): number {
  return records.all('order').reduce((max, order) => Math.max(max, order.number), 0) + 1;
}

export function createOrder(
  orderId: string,
  details: OrderDetails,
  lines: readonly LineInput[],
): Action {
  return ({ records, now, newId }) => {
    assertLineCount(lines.length);
    return [
      create('order', orderId, {
        ...details,
        notes: details.notes.trim(),
        number: getNextOrderNumber(records),
        status: 'new',
        statusAt: now,
        placedAt: now,
      }),
      create('statusChange', newId(), { orderId, from: null, to: 'new', at: now }),
      ...lines.map(line =>
        create('orderLine', newId(), { orderId, ...freezeLine(records, line, details.clientId) }),
      ),
    ];
  };
}

/** Creates an order for the calculation's client, with a frozen copy of `source` as its line. */
export function createOrderFromCalculation(orderId: string, source: Source): Action {
  return context => {
    const { clientId } = getCalculation(context.records, source);
    const line = buildCalculationLine(context.records, source);
    return createOrder(orderId, { ...EMPTY_ORDER_DETAILS, clientId }, [line])(context);
  };
}
