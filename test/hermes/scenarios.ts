import { toByteArray } from 'base64-js';
import { readBackup, writeBackup } from '@/domain/backup/backupFile';
import { Exact } from '@/domain/numbers/exact';
import { buildPriceInput } from '@/domain/pricing/priceInput';
import { priceJob } from '@/domain/pricing/priceJob';
import { PRICING_MODES, TAX_KINDS } from '@/domain/records/calculationFields';
import { applyChange } from '@/domain/records/merge';
import { RecordSet } from '@/domain/records/records';
import { nextStamp } from '@/domain/records/stamp';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import { getStock } from '@/domain/stock/getStock';
import { matchColumns } from '@/domain/stockImport/columns';
import { getPurchaseKey } from '@/domain/stockImport/importIds';
import { parseSpools } from '@/domain/stockImport/parseSpools';
import { readImportTable } from '@/domain/stockImport/table';
import { decodeTagContent } from '@/domain/tags/tagContent';
import { seededRandom } from '../../dev/workshops/random';
import { createMemoryFile } from '../support/memoryFile';

const openBase64File = base64 => createMemoryFile(toByteArray(base64));

function loadRecords(rows) {
  const records = new RecordSet();
  rows.forEach(({ kind, row }) => records.set(kind, row.id, row));
  return records;
}

// Inputs and results cross the process boundary as JSON.
const SCENARIOS = {
  priceOrderLines(rows) {
    const records = loadRecords(rows);
    const random = seededRandom(1);
    const pickDecimal = () => String(random.between(0, 2500) / 100);
    return records.all('orderLine').map(({ job }) => {
      const terms = {
        pricing: { mode: random.pick(PRICING_MODES), value: pickDecimal() },
        tax: { kind: random.pick(TAX_KINDS), pct: pickDecimal() },
        marketplacePct: pickDecimal(),
        discountPct: pickDecimal(),
        failurePct: pickDecimal(),
      };
      return priceJob(buildPriceInput(records, job, terms));
    });
  },

  replayLedgers(rows) {
    const records = loadRecords(rows);
    return records.all('item').map(item => getStock(records, item.id));
  },

  mergeEdits(seed) {
    const random = seededRandom(seed);
    let row = { id: 'c', created: nextStamp(null, 0, 'a') };
    return Array.from({ length: 300 }, (_, index) => {
      const stamp = nextStamp(
        null,
        1.7e12 + index + random.between(0, 20),
        random.pick(['a', 'b', 'c']),
      );
      const fields = { [random.pick(['name', 'phone'])]: String(index) };
      row = applyChange(row, { op: 'update', kind: 'client', id: 'c', fields, stamp }, null);
      return row;
    });
  },

  roundTripBackup: rows => readBackup(createMemoryFile(writeBackup(loadRecords(rows), 0).bytes)),
  readSlicerFile: base64 => readSlicerFile(openBase64File(base64)),
  readTag: base64 => decodeTagContent(toByteArray(base64)),

  async readSpools(base64) {
    const table = await readImportTable(openBase64File(base64));
    const { spools } = parseSpools(table, { mapping: matchColumns(table.headers) });
    return spools.map(spool => [getPurchaseKey(spool), spool]);
  },
};

export async function runScenario(name, input) {
  const result = await SCENARIOS[name](input);
  return JSON.stringify(result, (_, value) =>
    value instanceof Exact ? value.toDecimal(12) : value,
  );
}
