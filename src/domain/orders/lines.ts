import type { Decimal } from '../numbers/exact';
import { jobOf } from '../pricing/calculation';
import { freezeMoney } from '../pricing/freeze';
import type { Source } from '../records/calculationFields';
import type { Fields, Meta, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';

/** An order line before it is saved. */
export interface LineInput extends Omit<Fields<'orderLine'>, 'orderId' | 'cost' | 'price'> {
  /** Replaces the calculated list price of one piece. */
  listUnitPrice?: Decimal | null;
}

export function compareByCreation(first: Meta, second: Meta): number {
  return first.created + first.id < second.created + second.id ? -1 : 1;
}

/** Returns the lines of `orderId` in the order they were added. */
export function listOrderLines(records: Records, orderId: string): Row<'orderLine'>[] {
  return [...records.where('orderLine', 'orderId', orderId)].sort(compareByCreation);
}

export function getCalculation(records: Records, source: Source) {
  const calculation = records.get(source.kind, source.id);
  if (!calculation) {
    throw new Refusal('orders:errors.calculationMissing');
  }
  return calculation;
}

/** `quantity` defaults to the calculation's own. */
export function buildCalculationLine(
  records: Records,
  source: Source,
  quantity?: number,
): LineInput {
  const calculation = getCalculation(records, source);
  return {
    name: calculation.name.trim(),
    job: jobOf(records, { ...calculation, quantity: quantity ?? calculation.quantity }),
    source: { kind: source.kind, id: source.id },
    modelId: null,
    soldFromStock: false,
  };
}

/** Without "See money" the store strips `cost` and `price`, and the server fills them in. */
export function freezeLine(
  records: Records,
  input: LineInput,
  clientId: string | null,
): Omit<Fields<'orderLine'>, 'orderId'> {
  const { name, job, source, modelId, soldFromStock } = input;
  return { name, job, source, modelId, soldFromStock, ...freezeMoney(records, input, clientId) };
}
