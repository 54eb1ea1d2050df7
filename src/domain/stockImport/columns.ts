import { foldText } from '../search';

/** The fields whose column the user can change in the preview. */
export const EDITABLE_FIELDS = [
  'name',
  'brand',
  'type',
  'color',
  'weight',
  'price',
  'remaining',
  'used',
  'spoolCount',
  'date',
  'shelf',
] as const;

export type ImportField =
  | (typeof EDITABLE_FIELDS)[number]
  | 'density'
  | 'emptySpool'
  | 'archived'
  | 'spoolmanSpoolId'
  | 'spoolmanFilamentId';

/** Column indexes by field. The first column with a non-blank cell supplies the value. */
export type ColumnMapping = Partial<Record<ImportField, number[]>>;

/** Normalized header names by field, comma-separated, best match first. */
type HeaderAliases = Partial<Record<ImportField, string>>;

const SPREADSHEET_ALIASES: HeaderAliases = {
  name: 'name, filament name, product name, spool name, product, filament, item, description, bezeichnung, nom, nombre, название, наименование',
  brand:
    'brand, manufacturer, vendor, maker, marke, hersteller, marque, marca, бренд, производитель',
  type: 'type, material, material type, filament type, typ, matiere, tipo, тип, материал',
  color: 'color hex, colour hex, hex, color, colour, farbe, couleur, цвет',
  weight:
    'weight, net weight, initial weight, full weight, filament weight, net, spool size, size, volume, grams, gewicht, poids, peso, вес, spool weight, amount, quantity, qty',
  price:
    'price, spool price, unit price, purchase price, cost, paid, price paid, preis, prix, precio, цена, total price, total cost, total paid',
  remaining:
    'remaining, remaining weight, weight remaining, weight left, left, current weight, rest, restgewicht, restant, restante, остаток',
  used: 'used, used weight, weight used, verbraucht, usado, израсходовано',
  spoolCount: 'spools, spool count, rolls, count, quantity, qty, anzahl, cantidad, количество',
  date: 'purchased, purchase date, date purchased, date bought, bought, received, date, kaufdatum, datum, fecha, дата покупки, дата',
  shelf: 'shelf, location, storage, regal, lagerort, emplacement, ubicacion, полка',
  density: 'density, dichte, плотность',
  emptySpool: 'empty spool, empty spool weight, tare, spool weight',
  archived: 'archived',
};

const SPOOLMAN_ALIASES: HeaderAliases = {
  name: 'filament name',
  brand: 'filament vendor name',
  type: 'filament material',
  color: 'filament color hex, filament multi color hexes',
  weight: 'initial weight, filament weight',
  price: 'price, filament price',
  used: 'used weight',
  date: 'registered',
  shelf: 'location',
  density: 'filament density',
  emptySpool: 'spool weight, filament spool weight, filament vendor empty spool weight',
  archived: 'archived',
  spoolmanSpoolId: 'id',
  spoolmanFilamentId: 'filament id',
};

const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
const UNIT_SUFFIX = /( (in|per|g|kg|ml|l|г|кг|spool|roll|each|usd|eur|gbp))+$/;

/** "Net_Weight (g)" becomes "net weight". */
export function normalizeHeader(header: string): string {
  return foldText(header.normalize('NFKC'))
    .replace(BRACKETED_TEXT, ' ')
    .replace(/[^a-zа-я0-9]+/g, ' ')
    .trim();
}

function findColumns(names: readonly string[], aliases: string): number[] {
  return aliases
    .split(', ')
    .map(alias =>
      names.findIndex(name => name === alias || name.replace(UNIT_SUFFIX, '') === alias),
    )
    .filter(columnIndex => columnIndex >= 0);
}

/** Matches `headers` to fields by name. No column is assigned to two fields. */
export function matchColumns(headers: readonly string[]): ColumnMapping {
  const names = headers.map(normalizeHeader);
  const isSpoolman = names.includes('filament id') && names.includes('used weight');
  const aliasesByField = isSpoolman ? SPOOLMAN_ALIASES : SPREADSHEET_ALIASES;
  const assignedColumns = new Set<number>();
  const mapping: ColumnMapping = {};
  for (const [field, aliases] of Object.entries(aliasesByField)) {
    const candidates = findColumns(names, aliases).filter(index => !assignedColumns.has(index));
    // A blank Spoolman spool value falls back to its filament's; spreadsheet columns do not.
    const columns = isSpoolman ? candidates : candidates.slice(0, 1);
    if (columns.length > 0) {
      mapping[field as ImportField] = columns;
      columns.forEach(index => assignedColumns.add(index));
    }
  }
  return mapping;
}
