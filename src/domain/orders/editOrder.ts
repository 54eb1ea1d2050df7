import type { Decimal } from '../numbers/exact';
import { create, remove, update, type Action } from '../records/change';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { trimTexts } from '../trimTexts';
import type { OrderDetails } from './createOrder';
import { assertLineCount, calculateManualPrice, freezeLine, type LineInput } from './lines';
import { getOrder } from './status';

export interface LineEdit {
  name: string;
  /** Ignored if the line already has a price. */
  listUnitPrice: Decimal | null;
}

export function editOrderDetails(orderId: string, details: Partial<OrderDetails>): Action {
  return () => [update('order', orderId, trimTexts(details))];
}

export function addOrderLine(orderId: string, line: LineInput): Action {
  return ({ records, newId }) => {
    const { clientId } = getOrder(records, orderId);
    assertLineCount(records.where('orderLine', 'orderId', orderId).length + 1);
    return [create('orderLine', newId(), { orderId, ...freezeLine(records, line, clientId) })];
  };
}

export function editOrderLine(lineId: string, { name, listUnitPrice }: LineEdit): Action {
  return ({ records }) => {
    const line = records.get('orderLine', lineId);
    if (!line) {
      throw new Refusal('orders:errors.lineMissing');
    }
    if (line.price || listUnitPrice === null) {
      return [update('orderLine', lineId, { name: name.trim() })];
    }
    const { clientId } = getOrder(records, line.orderId);
    const price = calculateManualPrice(records, line, clientId, listUnitPrice);
    if (!price) {
      throw new Refusal('calculator:problems.nothingKept');
    }
    return [update('orderLine', lineId, { name: name.trim(), price })];
  };
}

export function removeOrderLine(lineId: string): Action {
  return () => [remove('orderLine', lineId)];
}

/** False once a payment, document, stock entry, print job or marking code refers to the order. */
export function canDeleteOrder(records: Records, orderId: string): boolean {
  const referringKinds = ['payment', 'document', 'entry', 'printJob', 'marking'] as const;
  return referringKinds.every(kind => records.where(kind, 'orderId', orderId).length === 0);
}

export function deleteOrder(orderId: string): Action {
  return ({ records, access }) => {
    // Without "See money" the device holds no payments or documents to check.
    if (!access.seeMoney) {
      throw new Refusal('common:errors.notAllowed');
    }
    if (!canDeleteOrder(records, orderId)) {
      throw new Refusal('orders:errors.hasHistory');
    }
    const lines = records.where('orderLine', 'orderId', orderId);
    return [...lines.map(line => remove('orderLine', line.id)), remove('order', orderId)];
  };
}
