import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { dayOf } from '../days';
import type { MadeFile } from '../files';
import type { Exact } from '../numbers/exact';
import type { DecimalMark } from '../numbers/typedNumber';
import type { Row } from '../records/kinds';
import type { OrderColor, OrderStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { moneyPlaces, settingsOf } from '../records/settings';
import { listOrderLines } from './lines';
import { calculateOrderProfit } from './profit';
import { calculateOrderTotals } from './totals';

const PLAIN_COLUMNS = [
  'number',
  'created',
  'status',
  'statusDate',
  'client',
  'items',
  'pieces',
  'deadline',
  'color',
  'notes',
] as const;
const AMOUNT_COLUMNS = [
  'total',
  'tax',
  'fees',
  'quotedCost',
  'actualCost',
  'profit',
  'received',
  'refunded',
  'tips',
  'balance',
] as const;

type PlainColumn = (typeof PLAIN_COLUMNS)[number];
type AmountColumn = (typeof AMOUNT_COLUMNS)[number];

interface CsvLabels {
  columns: Record<PlainColumn | AmountColumn | 'currency', string>;
  statuses: Record<OrderStatus, string>;
  colors: Record<OrderColor, string>;
  untitledLine: string;
}

interface CsvOptions {
  labels: CsvLabels;
  seeMoney: boolean;
  decimalMark: DecimalMark;
  now: number;
}

/** Excel reads a CSV file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa's `escapeFormulae` is not used because it also turns negative amounts into text. */
function escapeFormula(text: string): string {
  return /^\s*[=+\-@]/.test(text) ? `'${text}` : text;
}

function buildPlainCells(records: Records, order: Row<'order'>, labels: CsvLabels): string[] {
  const lines = listOrderLines(records, order.id);
  const lineTitles = lines.map(
    ({ job, name }) => `${job.quantity} × ${name === '' ? labels.untitledLine : name}`,
  );
  const cells: Record<PlainColumn, string> = {
    number: String(order.number),
    created: dayOf(order.placedAt),
    status: labels.statuses[order.status],
    statusDate: dayOf(order.statusAt),
    client: records.get('client', order.clientId)?.name ?? '',
    items: lineTitles.join(', '),
    pieces: String(lines.reduce((pieceCount, line) => pieceCount + line.job.quantity, 0)),
    deadline: order.deadline ?? '',
    color: order.color === null ? '' : labels.colors[order.color],
    notes: order.notes,
  };
  return PLAIN_COLUMNS.map(column => escapeFormula(cells[column]));
}

/** An unknown `amount` is an empty cell. Decimals beyond `decimalPlaces` are kept. */
function formatAmount(amount: Exact | null, decimalPlaces: number): string {
  if (amount === null) {
    return '';
  }
  const hasExtraDecimals = amount.round(decimalPlaces).compare(amount) !== 0;
  return hasExtraDecimals ? amount.toDecimal() : amount.toFixed(decimalPlaces);
}

function buildMoneyCells(records: Records, order: Row<'order'>, decimalMark: DecimalMark) {
  const decimalPlaces = moneyPlaces(records);
  const { sale, cost: actualCost, profit } = calculateOrderProfit(records, order);
  const tax = sale.hasUnpricedLine ? null : sale.vat.plus(sale.otherTax);
  const amounts = { ...calculateOrderTotals(records, order.id), tax, actualCost, profit };
  const amountCells = AMOUNT_COLUMNS.map(column =>
    formatAmount(amounts[column], decimalPlaces).replace('.', decimalMark),
  );
  return [settingsOf(records).currency, ...amountCells];
}

/** Builds one row per order, by number. Without `seeMoney` the money columns are left out. */
export function buildOrdersCsv(
  records: Records,
  orders: readonly Row<'order'>[],
  { labels, seeMoney, decimalMark, now }: CsvOptions,
): MadeFile {
  const moneyColumns = seeMoney ? (['currency', ...AMOUNT_COLUMNS] as const) : [];
  const header = [...PLAIN_COLUMNS, ...moneyColumns].map(column => labels.columns[column]);
  const sortedOrders = [...orders].sort((first, second) => first.number - second.number);
  const rows = sortedOrders.map(order => {
    const moneyCells = seeMoney ? buildMoneyCells(records, order, decimalMark) : [];
    return [...buildPlainCells(records, order, labels), ...moneyCells];
  });
  const csv = Papa.unparse([header, ...rows], {
    // Excel splits on semicolons wherever the decimal mark is a comma.
    delimiter: decimalMark === ',' ? ';' : ',',
  });
  return {
    name: `orders-${dayOf(now)}.csv`,
    mimeType: 'text/csv',
    bytes: strToU8(`${BYTE_ORDER_MARK}${csv}\r\n`),
  };
}
