import fc from 'fast-check';
import { Refusal } from '@/domain/refusal';
import { readImportTable } from '@/domain/stockImport/table';
import { parseImportText } from '../../../../test/support/stockImport';

const HEADER = 'Name,Weight (g),Price,Remaining (g),Date';
const ROW = 'Jet,1500,1234.5,600,2025-03-14';
const EXPECTED_SPOOL = {
  name: 'Jet',
  initial: 1500,
  price: 1234.5,
  remaining: 600,
  day: '2025-03-14',
};

async function listSpools(text, options) {
  const { spools, rowErrors } = await parseImportText(text, options);
  expect(rowErrors).toEqual([]);
  return spools.map(spool => ({
    name: spool.item.name,
    initial: spool.initialQty.toNumber(),
    price: spool.totalPrice?.toNumber() ?? null,
    remaining: spool.remainingQty.toNumber(),
    day: spool.purchaseDay,
  }));
}

test.each([
  ['a clean file', `${HEADER}\n${ROW}`],
  ['a BOM and mixed line endings', `\uFEFF${HEADER}\r\n\r${ROW}\n`],
  ['a ruler row', `${HEADER}\n---,---,$,,\n${ROW}`],
  ['title rows', `Stock list\nExported by,me\n\n${HEADER}\n${ROW}`],
  ['empty, total and repeated header rows', `${HEADER}\n,,,,\n${ROW}\n${HEADER}\nTotal,1500,,600,`],
  ['a row of units', `Name,Weight,Price,Remaining,Date\n,kg,EUR,%,\nJet,1.5,1234.5,40,2025-03-14`],
  [
    'a separator line and decimal commas',
    'sep=;\nName;Weight;Price;Left;Date\nJet;1.500;1.234,5;600;14.03.25',
  ],
  [
    'tabs and spaced thousands',
    'NAME\tWEIGHT\tCOST\tLEFT\tDATE\nJet\t1\u00a0500\t1 234,50\t600\t3/14/2025',
  ],
  [
    'units and currency signs in cells',
    `Name,Weight,Price,Left,Date\nJet,1.5 kg, "$1,234.50",600g,14 Mar 2025`,
  ],
  [
    'a unitless remainder in kilograms',
    `Name,Weight,Price,Left,Date\nJet,1.5kg,1234.5,0.6,"March 14th, 2025"`,
  ],
  ['a unitless remainder in grams', `Name,Weight,Price,Left,Date\nJet,1.5kg,1234.5,600,14-Mar-25`],
  [
    'a used column and a serial date',
    'Date,Used,Price,Net weight,Product\n45730,900,1234.5,1500,Jet',
  ],
  ['a price per kilogram', 'Name,Weight,Price per kg,Left,Date\nJet,1500,823,600,2025/03/14 10:00'],
  ['exponent notation', `${HEADER}\nJet,1.5E+03,1.2345e3,6e2,2025-03-14T09:00:00Z`],
  [
    'German headers',
    'Bezeichnung;Gewicht (kg);Preis;Rest (g);Kaufdatum\nJet;1,500;1234,5 €;600;14.3.2025',
  ],
])('%s gives the same spool', async (_, text) => {
  expect(await listSpools(text)).toEqual([EXPECTED_SPOOL]);
});

describe('the decimal mark', () => {
  test('is taken from a later row', async () => {
    const spools = await listSpools('Name;Weight;Price\nA;1000;1.250\nB;1000;19,9');
    expect(spools[0].price).toBe(1250);
  });

  test('is taken from a plausible weight if no number proves it', async () => {
    const spools = await listSpools('Name;Weight (g);Price\nA;1.000;2.500');
    expect(spools[0]).toMatchObject({ initial: 1000, price: 2500 });
  });

  test('is reported as ambiguous if nothing determines it', async () => {
    const { ambiguousNumber } = await parseImportText('Name;Weight;Price\nA;1000;2,500');
    expect(ambiguousNumber).toEqual({ text: '2,500', header: 'Price' });
  });

  test('follows the option if nothing determines it', async () => {
    const spools = await listSpools('Name;Weight;Price\nA;1000;2,500', { decimalMark: ',' });
    expect(spools[0].price).toBe(2.5);
  });
});

describe('the date order', () => {
  test('is taken from a later row', async () => {
    const spools = await listSpools('Name,Weight,Date\nA,1000,01/02/2025\nB,1000,01/13/2025');
    expect(spools[0].day).toBe('2025-01-02');
  });

  test('is reported as ambiguous if nothing determines it', async () => {
    const { ambiguousDate } = await parseImportText('Name,Weight,Date\nA,1000,01/02/2025');
    expect(ambiguousDate).toEqual({ text: '01/02/2025', header: 'Date' });
  });
});

test.each([
  [',1000,20,,', 'noName'],
  ['Bad,,20,,', 'noWeight'],
  ['Bad,1,20,,', 'implausibleWeight'],
  ['Bad,1000,#REF!,,', 'notNumber'],
  ['Bad,1000,-20,,', 'negative'],
  ['Bad,2 lb,20,,', 'otherUnit'],
  ['Bad,1000,20,1200,', 'exceedsWeight'],
  ['Bad,1000,20,,31.02.2025', 'notDate'],
  ['Bad,1000,20,5,600,2025-03-14', 'extraCells'],
])('the row %j is reported as %s and the next row is kept', async (row, errorKey) => {
  const { spools, rowErrors } = await parseImportText(`${HEADER}\n${row}\n${ROW}`);
  expect(rowErrors).toMatchObject([
    { rowNumber: 2, error: { textKey: `stockImport:rowErrors.${errorKey}` } },
  ]);
  expect(spools).toHaveLength(1);
});

test.each(['Remaining (m)', 'Used [oz]'])(
  'a number under %s is not read as grams',
  async header => {
    const { rowErrors } = await parseImportText(`Name,Weight,${header}\nJet,1000,30`);
    expect(rowErrors[0].error.textKey).toBe('stockImport:rowErrors.otherUnit');
  },
);

test.each([
  ['Remaining', '0.64'],
  ['Remaining', '1'],
  ['Used', '0.25'],
])('%s of %s with no unit beside 750 is ambiguous', async (header, text) => {
  const { rowErrors } = await parseImportText(`Name,Weight,${header}\nJet,750,${text}`);
  expect(rowErrors[0].error.textKey).toBe('stockImport:rowErrors.ambiguousUnit');
});

test('a remainder under one gram is accepted if its heading states the unit', async () => {
  const spools = await listSpools(`${HEADER}\nJet,1000,20,0.64,`);
  expect(spools[0].remaining).toBe(0.64);
});

test.each(['', 'n/a', '-'])('the price %j is unknown, not zero', async price => {
  const spools = await listSpools(`${HEADER}\nJet,1000,${price},,`);
  expect(spools[0].price).toBeNull();
});

test.each([
  ['Price', 60],
  ['Total paid', 20],
])('three spools with 20 under %s cost %d', async (header, price) => {
  const spools = await listSpools(`Name,Weight,Qty,${header}\nJet,1000,3,20`);
  expect(spools[0]).toMatchObject({ initial: 3000, remaining: 3000, price });
});

test('a remainder that fits one of several spools is reported as ambiguous', async () => {
  const { rowErrors } = await parseImportText('Name,Weight,Spools,Left\nJet,1000,3,400');
  expect(rowErrors[0].error.textKey).toBe('stockImport:rowErrors.ambiguousTotal');
});

test('resin by weight is converted to millilitres', async () => {
  const spools = await listSpools('Name,Type,Weight,Density\nGrey,Resin,1 kg,1.25');
  expect(spools[0].initial).toBe(800);
});

test('a color name becomes part of the item name', async () => {
  const spools = await listSpools('Type,Colour,Weight\nPLA,Teal,1000\nPLA,#008080,1000');
  expect(spools.map(spool => spool.name)).toEqual(['PLA Teal', 'PLA']);
});

describe('Spoolman JSON', () => {
  const filament = { id: 7, name: 'Jet', price: 1234.5, weight: 1500, spool_weight: 250 };
  const spool = {
    id: 1,
    registered: '2025-03-14 10:00:00',
    price: null,
    used_weight: 900,
    filament,
  };

  test("falls back to the filament's weight and price", async () => {
    expect(await listSpools(JSON.stringify([spool]))).toEqual([EXPECTED_SPOOL]);
  });

  test.each([
    ['a BOM', '\uFEFF', ''],
    ['a code fence', '```json\r\n', '\r\n```\r\n'],
    ['a line comment', '\uFEFF// Exported on Monday\n', ''],
    ['a hash comment', '# Spools\n\n', ''],
    ['a block comment', '/* Spools */\n', ''],
  ])('is read with %s', async (_, prefix, suffix) => {
    const text = prefix + JSON.stringify([spool], null, 2) + suffix;
    expect(await listSpools(text)).toEqual([EXPECTED_SPOOL]);
  });

  test("prefers the spool's own weight and price", async () => {
    const spools = await listSpools(
      JSON.stringify([{ ...spool, initial_weight: 950, price: 1.234 }]),
    );
    expect(spools[0]).toMatchObject({ initial: 950, remaining: 50, price: 1.234 });
  });

  test.each([{ archived: true }, { used_weight: 1600 }])('skips a spool with %j', async fields => {
    const parsed = await parseImportText(JSON.stringify([{ ...spool, ...fields }]));
    expect(parsed).toMatchObject({ spools: [], rowErrors: [], skippedCount: 1 });
  });
});

test('the apostrophe that escapes a formula is removed', async () => {
  const spools = await listSpools(`${HEADER}\n'+Silk,1000,,,`);
  expect(spools[0].name).toBe('+Silk');
});

test.each([
  ['noRows', ''],
  ['noRows', HEADER],
  ['notText', Uint8Array.of(0x47, 0x72, 0xfc, 0x6e)],
  ['invalidJson', '[{"id": 1'],
  ['unclosedQuote', `${HEADER}\n"Jet,1000,20,,\n${ROW}`],
  ['filamentExport', 'id,name,weight,settings_extruder_temp\n1,Jet,1000,210'],
  ['tooManyRows', HEADER + `\n${ROW}`.repeat(5001)],
])('a file is refused with %s (case %#)', async (errorKey, content) => {
  await expect(parseImportText(content)).rejects.toThrow(`stockImport:errors.${errorKey}`);
});

test('an oversized file is refused without being read', async () => {
  const read = jest.fn();
  await expect(readImportTable({ name: 'big', size: 11e6, read })).rejects.toThrow('tooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('a corrupted file throws nothing but a Refusal', async () => {
  const text = `${HEADER}\n${ROW}\n${ROW}`;
  const insertion = fc.string({ unit: fc.constantFrom(...'0123456789.,;-/ "eE%kg\n') });
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length), insertion, async (offset, insertedText) => {
      const corruptedText = text.slice(0, offset) + insertedText + text.slice(offset + 1);
      const result = await parseImportText(corruptedText).catch(error => error);
      return !(result instanceof Error) || result instanceof Refusal;
    }),
    { numRuns: 2000 },
  );
});
