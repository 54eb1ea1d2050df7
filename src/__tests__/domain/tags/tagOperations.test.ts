import { TAG_FORMATS } from '@/domain/tags/spoolData';
import { readTag, writeTag } from '@/domain/tags/tagOperations';
import {
  createIso15693Tag,
  createMifareClassicTag,
  createNtag,
} from '../../../../dev/standIns/hardware/simulatedTag';
import { encodeImage, PLA_SPOOL } from '../../../../test/support/spoolTags';

const PETG_SPOOL = { ...PLA_SPOOL, type: 'PETG', color: '#ffeedd', netAmount: 500 };

function createTag(format, options) {
  return format === 'openprinttag' ? createIso15693Tag(options) : createNtag(options);
}

function writePetg(tag, format, confirmedUid = null) {
  return writeTag(tag, { format, spool: PETG_SPOOL, timestamp: 0, confirmedUid });
}

describe.each(TAG_FORMATS)('writing %s', format => {
  test('needs no confirmation for a blank tag', async () => {
    const tag = createTag(format);
    await writePetg(tag, format);
    expect((await readTag(tag)).content).toMatchObject({ format, spool: { type: 'PETG' } });
  });

  test('leaves a used tag unchanged until its own UID is confirmed', async () => {
    const tag = createTag(format, { image: encodeImage(format) });
    const originalMemory = tag.memory.slice();

    const result = await writePetg(tag, format, 'another-uid');

    expect(result.status).toBe('needsConfirmation');
    expect(tag.memory).toEqual(originalMemory);
  });

  test('reports a locked tag', async () => {
    const tag = createTag(format, { isPasswordProtected: true });
    await expect(writePetg(tag, format)).rejects.toThrow('errors.locked');
  });

  test('reports a tag that is too small', async () => {
    await expect(writePetg(createTag(format, { capacity: 48 }), format)).rejects.toThrow(
      'tooSmall',
    );
  });

  test('reports a block that did not keep its data', async () => {
    const tag = createTag(format, { defectiveBlock: 4 });
    await expect(writePetg(tag, format)).rejects.toThrow('verifyFailed');
  });

  test('reports a tag lost mid-write', async () => {
    const tag = createTag(format, { writesBeforeLoss: 3 });
    await expect(writePetg(tag, format)).rejects.toThrow('lostWhileWriting');
  });

  test('never leaves a readable mix of two spools when interrupted', async () => {
    const summarizeSpool = spool => [spool?.type, spool?.color, spool?.netAmount];
    const allowedOutcomes = [PLA_SPOOL, PETG_SPOOL, undefined].map(summarizeSpool);
    for (let writesBeforeLoss = 0; writesBeforeLoss < 20; writesBeforeLoss += 1) {
      const tag = createTag(format, { image: encodeImage(format), writesBeforeLoss });
      const { uid } = await readTag(tag);
      await Promise.allSettled([writePetg(tag, format, uid)]);
      tag.present();

      const { content } = await readTag(tag);
      expect(allowedOutcomes).toContainEqual(summarizeSpool(content?.spool));
    }
  });
});

test('a confirmed write replaces a tag of another format', async () => {
  const tag = createNtag({ uid: '04010203040506', image: encodeImage('anycubic') });
  await writePetg(tag, 'elegoo', '04010203040506');
  expect((await readTag(tag)).content.format).toBe('elegoo');
});

test.each([
  ['a static lock bit', 10, 0x10],
  ['a read-only capability container', 15, 0x0f],
  ['a dynamic lock bit', 160, 0x01],
])('an NTAG with %s is reported as locked', async (_case, offset, byte) => {
  const tag = createNtag();
  tag.memory[offset] = byte;
  await expect(writePetg(tag, 'tigertag')).rejects.toThrow('errors.locked');
});

test('a format for another chip family is refused', async () => {
  await expect(writePetg(createNtag(), 'openprinttag')).rejects.toThrow('wrongChip.iso15693');
});

test("a MIFARE Classic tag is reported as needing the maker's keys", async () => {
  await expect(readTag(createMifareClassicTag())).rejects.toThrow('needsKeys');
});

test('a tag that stops responding during a read is reported as lost', async () => {
  const tag = { chipType: 'ntag', transceive: () => Promise.reject(new Error('transceive fail')) };
  await expect(readTag(tag)).rejects.toThrow(/errors\.lost$/);
});

test('an ISO 15693 UID is reported most significant byte first', async () => {
  const reading = await readTag(createIso15693Tag({ uid: 'e004010811223344' }));
  expect(reading.uid).toBe('e004010811223344');
});

test.each([
  ['the factory content of an NTAG213', [0x01, 0x03, 0xa0, 0x0c, 0x34, 0x03, 0x00, 0xfe]],
  ['a prepared TigerTag', [0x6c, 0x41, 0xa2, 0xe1]],
])('%s counts as blank', async (_case, userBytes) => {
  const tag = createNtag();
  tag.memory.set(userBytes, 16);
  expect((await readTag(tag)).error.textKey).toBe('tags:errors.blank');
});
