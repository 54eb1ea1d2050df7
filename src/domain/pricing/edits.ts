import type { Pricing, Tech, Unit } from '../records/calculationFields';
import { keyedEntries } from '../records/keyedEntries';
import type { Records } from '../records/records';
import type { Calculation } from './calculation';
import { findDefaultSelection, TECH_MATERIALS, type MaterialLine } from './defaults';
import type { Price } from './price';

export type CalculationPatch = Partial<Calculation>;
type ExtraLine = NonNullable<Calculation[`extra:${string}`]>;

/** Equivalent to `{ [name]: value }`, but keeps the type of `value` tied to `name`. */
export function buildFieldPatch<Name extends keyof Calculation>(
  name: Name,
  value: Calculation[Name],
): CalculationPatch {
  const patch: CalculationPatch = {};
  patch[name] = value;
  return patch;
}

/** Returns the unit of `line.qty`: that of its item, or of `tech` while it has no item. */
export function getMaterialUnit(records: Records, line: MaterialLine, tech: Tech): Unit {
  return records.get('item', line.itemId)?.unit ?? TECH_MATERIALS[tech].unit;
}

export function buildClearMaterialsPatch(calculation: Calculation): CalculationPatch {
  const lines = keyedEntries(calculation, 'material');
  return Object.fromEntries(lines.map(([lineKey]) => [`material:${lineKey}`, null]));
}

/** Replaces every material line, so that a quantity in grams is never read as millilitres. */
export function buildTechPatch(
  records: Records,
  calculation: Calculation,
  tech: Tech,
  newLineKey: string,
): CalculationPatch {
  const { printerId, itemId } = findDefaultSelection(records, tech);
  return {
    ...buildClearMaterialsPatch(calculation),
    ...buildFieldPatch(`material:${newLineKey}`, { itemId, qty: null }),
    tech,
    printerId,
  };
}

/** Restores the technology, the printer and the material lines of `previous`. */
export function buildTechUndoPatch(current: Calculation, previous: Calculation): CalculationPatch {
  const patch = buildClearMaterialsPatch(current);
  for (const [lineKey, line] of keyedEntries(previous, 'material')) {
    patch[`material:${lineKey}`] = line;
  }
  return { ...patch, tech: previous.tech, printerId: previous.printerId };
}

/** Returns `line` with `itemId` as its item. The quantity is cleared if the unit changes. */
export function assignMaterial(
  records: Records,
  line: MaterialLine,
  tech: Tech,
  itemId: string,
): MaterialLine {
  if (records.get('item', itemId)?.unit !== getMaterialUnit(records, line, tech)) {
    return { itemId, qty: null };
  }
  return { itemId, qty: line.qty, estimated: line.estimated };
}

/** A client with a discount resets `discountPct`, so that the client's applies. */
export function buildClientPatch(records: Records, clientId: string | null): CalculationPatch {
  const clientDiscountPct = records.get('client', clientId)?.discountPct ?? '0';
  return clientDiscountPct === '0' ? { clientId } : { clientId, discountPct: null };
}

/** Resets the fee fields, so that those of the channel apply. */
export function buildChannelPatch(channelId: string | null): CalculationPatch {
  return {
    channelId,
    marketplacePct: null,
    acquiringPct: null,
    feePerOrder: null,
    feePerPiece: null,
  };
}

/** Starts `mode` from the current price or profit; markup starts from the settings. */
export function buildPricingModePatch(
  mode: Pricing['mode'],
  price: Price | null,
): CalculationPatch {
  if (mode === 'markup') {
    return { pricing: null };
  }
  const initialValue = mode === 'manual' ? price?.listUnitPrice : price?.profit;
  return { pricing: { mode, value: initialValue?.isPositive() ? initialValue.toDecimal() : null } };
}

/** A line without an item is a stock line if it has a quantity, else a typed amount. */
export function isStockExtra(line: ExtraLine): boolean {
  return line.itemId !== null || line.qty !== null;
}

/** Sets the extra `lineKey` to a blank stock line or a blank amount line. */
export function buildBlankExtraPatch(
  lineKey: string,
  { kind, per }: Pick<ExtraLine, 'kind' | 'per'>,
  isFromStock: boolean,
): CalculationPatch {
  return {
    ...buildFieldPatch(`extra:${lineKey}`, {
      kind,
      per,
      itemId: null,
      qty: isFromStock ? '1' : null,
    }),
    ...buildFieldPatch(`extraAmount:${lineKey}`, null),
  };
}
