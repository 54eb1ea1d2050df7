import { exact, type Decimal } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import type { NumberRule } from '../numbers/typedNumber';
import type { Records } from '../records/records';
import { foldText } from '../search';
import { listActiveItems, type Item } from '../stock/items';
import { convertGramsToMl, getDefaultDensity, RESIN_DENSITY } from '../stock/materials';
import { EMPTY_SPOOL, type SpoolData } from './spoolData';

/** Returns undefined if `value` is absent, zero or too large for the stored field. */
function convertToDecimal(value: number | null, rule: NumberRule): Decimal | undefined {
  if (value === null || value <= 0 || exact(value).compare(rule.max) > 0) {
    return undefined;
  }
  return exact(value).toDecimal(2);
}

/** Joins the brand, type and name, omitting any that the name already contains. */
export function buildSpoolName({ brand, type, name }: SpoolData): string {
  const missingParts = [brand, type].filter(part => !foldText(name).includes(foldText(part)));
  return [...missingParts, name].join(' ').trim();
}

function getDensity({ density, category, type }: SpoolData): number {
  if (density !== null && density > 0) {
    return density;
  }
  return Number(category === 'resin' ? RESIN_DENSITY : getDefaultDensity(type));
}

/** Converts `amount` from the tag's unit to the stock unit: grams of filament, ml of resin. */
function convertToStockUnit(spool: SpoolData, amount: number, density: number): number {
  if (spool.category === 'resin' && spool.unit === 'g') {
    return convertGramsToMl(amount, density).toNumber();
  }
  if (spool.category === 'filament' && spool.unit === 'ml') {
    return amount * density;
  }
  return amount;
}

/** The density of `item`, which the spool is received into, applies if the tag has none. */
export function buildReceivePrefill(spool: SpoolData, item?: Item) {
  const density = item?.density && !spool.density ? Number(item.density) : getDensity(spool);
  const netAmount = spool.netAmount ?? 0;
  const usedAmount = netAmount - (spool.remainingAmount ?? netAmount);
  return {
    category: spool.category,
    name: buildSpoolName(spool),
    type: spool.type,
    brand: spool.brand,
    color: spool.color,
    density: convertToDecimal(spool.density, RULES.density),
    emptySpoolGrams: convertToDecimal(spool.emptySpoolGrams, RULES.g),
    packSize: convertToDecimal(convertToStockUnit(spool, netAmount, density), RULES.g),
    usedBefore: convertToDecimal(convertToStockUnit(spool, usedAmount, density), RULES.g),
  };
}

/** Returns an unarchived item with the category, type, brand and color of `spool`. */
export function findMatchingItem(records: Records, spool: SpoolData): Item | undefined {
  return listActiveItems(records, [spool.category]).find(
    item =>
      item.color === spool.color &&
      foldText(item.type) === foldText(spool.type) &&
      foldText(item.brand) === foldText(spool.brand),
  );
}

/** Returns the tag values that `item` determines. The write form supplies the others. */
export function buildSpoolFromItem(item: Item): SpoolData {
  const spool: SpoolData = {
    ...EMPTY_SPOOL,
    category: item.category === 'resin' ? 'resin' : 'filament',
    unit: item.unit === 'ml' ? 'ml' : 'g',
    type: item.type,
    brand: item.brand,
    name: item.name,
    color: item.color,
    density: item.density === null ? null : Number(item.density),
    emptySpoolGrams: item.emptySpoolGrams === null ? null : Number(item.emptySpoolGrams),
  };
  return { ...spool, density: getDensity(spool) };
}
