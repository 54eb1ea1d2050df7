import { exact } from '../numbers/exact';
import { LABOR_KINDS, type Job, type Tech } from '../records/calculationFields';
import { keyedEntries } from '../records/keyedEntries';
import type { Fields, Row } from '../records/kinds';
import type { Records } from '../records/records';

/** The fields of a draft or a template. */
export type Calculation = Fields<'draft'>;

export function blankCalculation(tech: Tech = 'fdm'): Calculation {
  return {
    name: '',
    tech,
    printerId: null,
    clientId: null,
    seconds: null,
    quantity: 1,
    piecesPerPlate: 1,
    fullPlates: false,
    source: null,
  };
}

export function buildStockLine(item: Row<'item'>, qty: string): Job['materials'][number] {
  return { itemId: item.id, name: item.name, unit: item.unit, qty };
}

function resolveStockLine(records: Records, itemId: string | null, qty: string | null) {
  const item = records.get('item', itemId);
  return item && qty !== null ? buildStockLine(item, qty) : null;
}

/** What a calculation asks to be made. Lines that are not filled in are left out. */
export function jobOf(records: Records, calculation: Calculation): Job {
  const { tech, quantity, piecesPerPlate, fullPlates } = calculation;
  const machineLines = [
    { machineId: calculation.printerId, seconds: calculation.seconds },
    ...keyedEntries(calculation, 'machine').map(([, line]) => line),
  ];
  return {
    tech,
    quantity,
    piecesPerPlate,
    fullPlates,
    materials: keyedEntries(calculation, 'material').flatMap(
      ([, line]) => resolveStockLine(records, line.itemId, line.qty) ?? [],
    ),
    machines: machineLines.flatMap(({ machineId, seconds }) => {
      const machine = records.get('machine', machineId);
      return machine && seconds !== null
        ? { machineId: machine.id, name: machine.name, seconds }
        : [];
    }),
    labor: LABOR_KINDS.flatMap(kind => {
      const line = calculation[`labor:${kind}`];
      return line?.minutes && exact(line.minutes).isPositive()
        ? { kind, minutes: line.minutes, per: line.per }
        : [];
    }),
    extras: keyedEntries(calculation, 'extra').map(([key, line]) => ({
      key,
      kind: line.kind,
      per: line.per,
      stock: resolveStockLine(records, line.itemId, line.qty ?? '0'),
    })),
  };
}
