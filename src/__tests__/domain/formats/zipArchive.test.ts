import { Buffer } from 'node:buffer';
import { ZipArchive } from '@/domain/formats/zipArchive';
import { buildZip } from '../../../../dev/slicerFiles/meshFiles';
import { createMemoryFile } from '../../../../test/support/memoryFile';

const CONTENT = 'content '.repeat(100);
const ZIP = Buffer.from(buildZip({ 'Dir/My File.txt': CONTENT }));
const DIRECTORY_OFFSET = ZIP.indexOf('PK\x01\x02');
const END_RECORD_OFFSET = ZIP.indexOf('PK\x05\x06');

async function readEntry(zip, path = 'Dir/My File.txt') {
  const archive = await ZipArchive.openFile(createMemoryFile(zip));
  return archive.readText(path);
}

function patchDirectory(fieldOffset, value) {
  const zip = Buffer.from(ZIP);
  zip.writeUInt32LE(value, DIRECTORY_OFFSET + fieldOffset);
  return zip;
}

/** Moves the entry's size and the directory's position into ZIP64 records. */
function convertToZip64() {
  const entryHeader = patchDirectory(24, 0xffffffff).subarray(DIRECTORY_OFFSET, END_RECORD_OFFSET);
  const extraField = Buffer.from([1, 0, 8, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  extraField.writeUInt32LE(CONTENT.length, 4);
  entryHeader.writeUInt16LE(extraField.length, 30);

  const zip64Record = Buffer.alloc(56);
  zip64Record.write('PK\x06\x06');
  zip64Record.writeUInt32LE(entryHeader.length + extraField.length, 40);
  zip64Record.writeUInt32LE(DIRECTORY_OFFSET, 48);

  const endRecord = Buffer.from(ZIP.subarray(END_RECORD_OFFSET)).fill(0xff, 12, 20);
  return Buffer.concat([
    ZIP.subarray(0, DIRECTORY_OFFSET),
    entryHeader,
    extraField,
    zip64Record,
    endRecord,
  ]);
}

test.each(['Dir/My File.txt', '/dir/my%20file.TXT', 'Dir\\My File.txt'])(
  'finds an entry as %s',
  async path => {
    expect(await readEntry(ZIP, path)).toBe(CONTENT);
  },
);

test('reads a ZIP64 archive', async () => {
  expect(await readEntry(convertToZip64())).toBe(CONTENT);
});

test.each([
  ['a truncated archive', ZIP.subarray(0, -30), 'damaged'],
  ['an entry larger than declared', patchDirectory(24, 10), 'damaged'],
  ['an entry smaller than declared', patchDirectory(24, 10_000), 'damaged'],
  ['an entry above the size limit', patchDirectory(24, 9_000_000), 'tooLarge'],
  ['an encrypted entry', patchDirectory(8, 1), 'unsupportedZip'],
])('refuses %s', async (_, zip, errorKey) => {
  await expect(readEntry(zip)).rejects.toThrow(`slicer:errors.${errorKey}`);
});
