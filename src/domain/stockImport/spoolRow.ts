import { ONE, percent, QTY_PLACES, type Exact } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import { Refusal } from '../refusal';
import type { ItemFields } from '../stock/items';
import { convertGramsToMl, RESIN_DENSITY } from '../stock/materials';
import { parseHexColor } from './cellColors';
import { parseDateCell } from './cellDates';
import { parseAmountCell, parseNumberCell, type Amount } from './cellNumbers';
import { parseMaterial, type RowReader } from './spoolMaterial';
import type { Cell } from './table';

// Outside this range, in g or ml, a missing or wrong unit is likelier than a real spool.
const MIN_SPOOL_SIZE = 20;
const MAX_SPOOL_SIZE = 100_000;
const SPOOL_COUNT_RULE = { measure: 'pcs', max: 100, places: 0 } as const;

const PRICE_UNIT = /\s*(?:\/|\bper\b|\bpro\b|за)\s*(kg|кг|l|g|gram|ml)(?![a-z])/i;

export interface ImportedSpool {
  rowNumber: number;
  item: ItemFields;
  /** Null if the row has no color, or only a name that `item.color` approximates. */
  exactColor: string | null;
  spoolCount: number;
  /** In the item's unit, when full, for all spools of the row. */
  initialQty: Exact;
  remainingQty: Exact;
  /** For `initialQty`; null if the row has no price. */
  totalPrice: Exact | null;
  purchaseDay: string | null;
  spoolmanIds: { spool: number; filament: number } | null;
}

/** A part-used spool is a full receipt with `usedBefore`, so it keeps its cost per gram. */
export function getReceiptAmounts(spool: ImportedSpool) {
  return {
    qty: spool.initialQty.toDecimal(),
    packCount: spool.spoolCount,
    usedBefore: spool.initialQty.minus(spool.remainingQty).toDecimal(),
    paid: spool.totalPrice?.toDecimal() ?? null,
  };
}

function convertToItemUnit({ value, unit }: Amount, item: ItemFields): Exact {
  const amount = value.times(unit?.factor ?? 1);
  if (item.unit === 'ml' && unit?.measure !== 'ml') {
    return convertGramsToMl(amount, item.density ?? RESIN_DENSITY);
  }
  return amount.round(QTY_PLACES);
}

interface SpoolSize {
  item: ItemFields;
  amount: Amount;
  spoolCount: Exact;
  qtyPerSpool: Exact;
}

/** Parses a remaining or used `cell` as the quantity for all spools of the row. */
function parsePartialQty(cell: Cell, reader: RowReader, size: SpoolSize): Exact {
  const amount = parseAmountCell(cell, reader.decimalMark);
  const totalQty = size.qtyPerSpool.times(size.spoolCount);
  if (amount.unit?.measure === 'percent') {
    return totalQty.times(percent(amount.value)).round(QTY_PLACES);
  }
  const isUnitStated = amount.unit !== null || parseSpoolmanIds(reader) !== null;
  if (!amount.unit && size.amount.unit) {
    // Beside "1 kg", 0.64 is in kilograms and 640 is in grams.
    const fitsSizeUnit = amount.value.compare(size.amount.value.times(size.spoolCount)) <= 0;
    amount.unit = fitsSizeUnit ? size.amount.unit : { ...size.amount.unit, factor: 1 };
  }
  const qty = convertToItemUnit(amount, size.item);
  // Beside 1000, 0.64 may be kilograms or a fraction of the spool.
  if (!isUnitStated && qty.isPositive() && qty.compare(1) <= 0) {
    throw new Refusal('stockImport:rowErrors.ambiguousUnit', { ...cell });
  }
  if (size.spoolCount.compare(1) > 0 && qty.isPositive() && qty.compare(size.qtyPerSpool) <= 0) {
    throw new Refusal('stockImport:rowErrors.ambiguousTotal', { ...cell });
  }
  return qty;
}

function parseRemainingQty(reader: RowReader, size: SpoolSize): Exact {
  const totalQty = size.qtyPerSpool.times(size.spoolCount);
  const remainingCell = reader.getCell('remaining');
  if (remainingCell) {
    const remainingQty = parsePartialQty(remainingCell, reader, size);
    if (remainingQty.compare(totalQty) > 0) {
      throw new Refusal('stockImport:rowErrors.exceedsWeight', { ...remainingCell });
    }
    return remainingQty;
  }
  const usedCell = reader.getCell('used');
  return usedCell ? totalQty.minus(parsePartialQty(usedCell, reader, size)) : totalQty;
}

/** A price is per spool unless its cell or header says "per kg", "per g" or "total". */
function parseTotalPrice(reader: RowReader, { amount, spoolCount }: SpoolSize): Exact | null {
  const cell = reader.getCell('price');
  if (!cell) {
    return null;
  }
  const numberCell = { ...cell, text: cell.text.replace(PRICE_UNIT, '') };
  const price = parseNumberCell(numberCell, reader.decimalMark, RULES.money);
  const priceUnit = PRICE_UNIT.exec(`${cell.text} ${cell.header.replace(/_/g, ' ')}`)?.[1];
  if (priceUnit) {
    const gramsOrMl = amount.value.times(amount.unit?.factor ?? 1).times(spoolCount);
    return price.times(gramsOrMl).over(/^(kg|кг|l)$/i.test(priceUnit) ? 1000 : 1);
  }
  return /total/i.test(cell.header) ? price : price.times(spoolCount);
}

function parseSpoolSize(reader: RowReader): SpoolSize {
  const weightCell = reader.getCell('weight');
  if (!weightCell) {
    throw new Refusal('stockImport:rowErrors.noWeight');
  }
  const amount = parseAmountCell(weightCell, reader.decimalMark);
  const item = parseMaterial(reader, amount.unit?.measure === 'ml');
  const qtyPerSpool = convertToItemUnit(amount, item);
  const isPlausible =
    qtyPerSpool.compare(MIN_SPOOL_SIZE) >= 0 && qtyPerSpool.compare(MAX_SPOOL_SIZE) <= 0;
  if (!isPlausible || amount.unit?.measure === 'percent') {
    throw new Refusal('stockImport:rowErrors.implausibleWeight', { ...weightCell });
  }
  const countCell = reader.getCell('spoolCount');
  const spoolCount = countCell
    ? parseNumberCell(countCell, reader.decimalMark, SPOOL_COUNT_RULE)
    : ONE;
  return { item, amount, spoolCount, qtyPerSpool };
}

function parseSpoolmanIds(reader: RowReader): ImportedSpool['spoolmanIds'] {
  const spool = parseInt(reader.getCell('spoolmanSpoolId')?.text ?? '', 10);
  const filament = parseInt(reader.getCell('spoolmanFilamentId')?.text ?? '', 10);
  return Number.isSafeInteger(spool) && Number.isSafeInteger(filament) ? { spool, filament } : null;
}

/** Returns null for an archived or empty spool. Throws a `Refusal` for an unreadable row. */
export function parseSpoolRow(rowNumber: number, reader: RowReader): ImportedSpool | null {
  if (/^(true|yes|1|x)$/i.test(reader.getCell('archived')?.text ?? '')) {
    return null;
  }
  const size = parseSpoolSize(reader);
  const remainingQty = parseRemainingQty(reader, size);
  if (!remainingQty.isPositive()) {
    return null;
  }
  const dateCell = reader.getCell('date');
  return {
    rowNumber,
    item: size.item,
    exactColor: parseHexColor(reader.getCell('color')?.text ?? ''),
    spoolCount: size.spoolCount.toNumber(),
    initialQty: size.qtyPerSpool.times(size.spoolCount),
    remainingQty,
    totalPrice: parseTotalPrice(reader, size),
    purchaseDay: dateCell ? parseDateCell(dateCell, reader.dateOrder) : null,
    spoolmanIds: parseSpoolmanIds(reader),
  };
}
