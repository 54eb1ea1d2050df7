import { QTY_PLACES } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import type { DecimalMark } from '../numbers/typedNumber';
import { Refusal } from '../refusal';
import { foldText } from '../search';
import { buildItemFields, type ItemFields } from '../stock/items';
import { findNamedColor, parseHexColor } from './cellColors';
import type { DateOrder } from './cellDates';
import { parseAmountCell, parseNumberCell } from './cellNumbers';
import type { ImportField } from './columns';
import type { Cell } from './table';

export interface RowReader {
  getCell(field: ImportField): Cell | null;
  decimalMark: DecimalMark;
  dateOrder: DateOrder;
}

const RESIN_PATTERN = /\b(resin|resine|resina|harz)\b|смола/;

/** Appends `colorName` to `baseName` unless it is there, so that colors become separate items. */
function buildName(baseName: string, colorName: string): string {
  if (foldText(baseName).includes(foldText(colorName))) {
    return baseName;
  }
  return `${baseName} ${colorName}`.trim().slice(0, 200);
}

/** Returns the item that a row describes. `isSoldByVolume` marks it as resin. */
export function parseMaterial(reader: RowReader, isSoldByVolume: boolean): ItemFields {
  const getText = (field: ImportField) => reader.getCell(field)?.text ?? '';
  const type = getText('type').normalize('NFKC').slice(0, 200);
  const brand = getText('brand');
  const colorText = getText('color');
  const hexColor = parseHexColor(colorText);
  // Spreadsheets turn the hex color 000000 into the number 0.
  const colorName = hexColor || /^\d+$/.test(colorText) ? '' : colorText;
  const name = buildName(getText('name') || type, colorName);
  if (name === '') {
    throw new Refusal('stockImport:rowErrors.noName');
  }

  const densityCell = reader.getCell('density');
  const emptySpoolCell = reader.getCell('emptySpool');
  const isResin = isSoldByVolume || RESIN_PATTERN.test(foldText(`${type} ${name}`));
  const fields = buildItemFields(isResin ? 'resin' : 'filament', {
    name,
    type,
    brand,
    color: hexColor ?? findNamedColor(colorName),
    shelf: getText('shelf'),
  });
  if (densityCell) {
    fields.density = parseNumberCell(densityCell, reader.decimalMark, RULES.density).toDecimal();
  }
  if (emptySpoolCell) {
    const { value, unit } = parseAmountCell(emptySpoolCell, reader.decimalMark);
    fields.emptySpoolGrams = value.times(unit?.factor ?? 1).toDecimal(QTY_PLACES);
  }
  return fields;
}
