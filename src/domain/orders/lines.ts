import type { Decimal } from '../numbers/exact';
import { jobOf } from '../pricing/calculation';
import { buildLineTerms, freezeMoney, freezePrice } from '../pricing/freeze';
import { buildPriceInput } from '../pricing/priceInput';
import { priceJob } from '../pricing/priceJob';
import type { QuotedPrice, Source } from '../records/calculationFields';
import type { Fields, Meta, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';

const MAX_ORDER_LINES = 100;

export type FrozenLine = Omit<Fields<'orderLine'>, 'orderId'>;

/** An order line before it is saved. */
export interface LineInput extends Omit<FrozenLine, 'cost' | 'price'> {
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

/** Prices `line` from `listUnitPrice`, with the discount, fees and tax that apply to it. */
export function calculateManualPrice(
  records: Records,
  { job, source }: LineInput,
  clientId: string | null,
  listUnitPrice: Decimal,
): QuotedPrice | null {
  const terms = buildLineTerms(records, source, clientId);
  const pricing = { mode: 'manual', value: listUnitPrice } as const;
  const input = buildPriceInput(records, job, { ...terms, pricing });
  const { price } = priceJob(input);
  return price ? freezePrice(price, input) : null;
}

/** Without "See money" the store strips `cost` and `price`, and the server fills them in. */
export function freezeLine(
  records: Records,
  input: LineInput,
  clientId: string | null,
): FrozenLine {
  const { listUnitPrice, ...plainFields } = input;
  const line = { ...plainFields, ...freezeMoney(records, input, clientId) };
  if (listUnitPrice == null) {
    return line;
  }
  return { ...line, price: calculateManualPrice(records, input, clientId, listUnitPrice) };
}

export function assertLineCount(lineCount: number): void {
  if (lineCount > MAX_ORDER_LINES) {
    throw new Refusal('orders:errors.tooManyLines', { max: MAX_ORDER_LINES });
  }
}
