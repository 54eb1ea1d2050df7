import { Refusal } from '../refusal';
import { formatHex } from './bytes';
import type { ChipDriver, ChipMemory, TagConnection } from './chips/chip';
import { createIso15693Driver } from './chips/iso15693';
import { createNtagDriver } from './chips/ntag';
import { isBlankTigerTag } from './formats/tigerTag';
import type { SpoolData, TagFormat } from './spoolData';
import { CODECS, decodeTagContent, type TagContent } from './tagContent';

/** A tag with no readable spool still has a `uid`, by which it can be linked to a material. */
export type TagReading = { uid: string } & (
  { content: TagContent } | { content: null; error: unknown }
);

interface WriteRequest {
  format: TagFormat;
  spool: SpoolData;
  timestamp: number;
  /** The UID of the tag that the user agreed to overwrite, if any. */
  confirmedUid: string | null;
}

type WriteResult =
  { status: 'written'; uid: string } | { status: 'needsConfirmation'; reading: TagReading };

/** Hex of unused memory: an optional capability container or lock TLV, and an empty NDEF message. */
const BLANK_MEMORY = /^(e1.{6}|0103.{6})?(0300fe|0303d00000fe)?(00|ff)*$/;

function createDriver({ chipType, transceive }: TagConnection): ChipDriver {
  switch (chipType) {
    case 'ntag':
      return createNtagDriver(transceive);
    case 'iso15693':
      return createIso15693Driver(transceive);
    case 'mifareClassic':
      throw new Refusal('tags:errors.needsKeys');
    case 'unsupported':
      throw new Refusal('tags:errors.unsupportedChip');
  }
}

/** Android reports a refused command and a lost tag alike, so one more read tells them apart. */
async function isTagInRange(driver: ChipDriver): Promise<boolean> {
  try {
    await driver.readFirstBlock();
    return true;
  } catch {
    return false;
  }
}

/** Runs `operation`, and converts its failure to the `Refusal` with the matching text key. */
async function runCommands<Result>(
  driver: ChipDriver,
  operation: () => Promise<Result>,
  errorKeys: { refused: string; outOfRange: string },
): Promise<Result> {
  try {
    return await operation();
  } catch {
    const errorKey = (await isTagInRange(driver)) ? errorKeys.refused : errorKeys.outOfRange;
    throw new Refusal(`tags:errors.${errorKey}`);
  }
}

function readMemory(driver: ChipDriver): Promise<ChipMemory> {
  return runCommands(driver, driver.readMemory, { refused: 'readProtected', outOfRange: 'lost' });
}

function formatUserMemory(driver: ChipDriver, { bytes, blockLength }: ChipMemory): string {
  return formatHex(bytes.subarray(driver.firstUserBlock * blockLength));
}

function isBlank(driver: ChipDriver, memory: ChipMemory): boolean {
  return isBlankTigerTag(memory.bytes) || BLANK_MEMORY.test(formatUserMemory(driver, memory));
}

function decodeReading(driver: ChipDriver, memory: ChipMemory): TagReading {
  const { uid } = memory;
  if (isBlank(driver, memory)) {
    return { uid, content: null, error: new Refusal('tags:errors.blank') };
  }
  try {
    return { uid, content: decodeTagContent(memory.bytes) };
  } catch (error) {
    return { uid, content: null, error };
  }
}

/** Throws a `Refusal` if the tag's memory cannot be read. */
export async function readTag(connection: TagConnection): Promise<TagReading> {
  const driver = createDriver(connection);
  return decodeReading(driver, await readMemory(driver));
}

/**
 * Clears the marker blocks first and restores them last, so that an interrupted write never
 * reads as a spool with mixed values. Unchanged blocks are skipped.
 */
async function writeImage(driver: ChipDriver, memory: ChipMemory, image: Uint8Array) {
  const { blockLength } = memory;
  const getBlock = (bytes: Uint8Array, blockIndex: number) =>
    bytes.subarray(blockIndex * blockLength, (blockIndex + 1) * blockLength);

  for (const blockIndex of driver.markerBlocks) {
    await driver.writeBlock(blockIndex, new Uint8Array(blockLength));
  }
  const blockCount = image.length / blockLength;
  for (let blockIndex = driver.firstUserBlock; blockIndex < blockCount; blockIndex += 1) {
    const block = getBlock(image, blockIndex);
    const isChanged = formatHex(block) !== formatHex(getBlock(memory.bytes, blockIndex));
    if (isChanged && !driver.markerBlocks.includes(blockIndex)) {
      await driver.writeBlock(blockIndex, block);
    }
  }
  for (const blockIndex of [...driver.markerBlocks].reverse()) {
    await driver.writeBlock(blockIndex, getBlock(image, blockIndex));
  }
}

async function verifyImage(driver: ChipDriver, image: Uint8Array): Promise<void> {
  const memory = await runCommands(driver, driver.readMemory, {
    refused: 'verifyFailed',
    outOfRange: 'lostWhileWriting',
  });
  const expectedHex = formatUserMemory(driver, { ...memory, bytes: image });
  if (!formatUserMemory(driver, memory).startsWith(expectedHex)) {
    throw new Refusal('tags:errors.verifyFailed');
  }
}

/** Writes and verifies the spool, unless the tag holds data and its UID is not `confirmedUid`. */
export async function writeTag(
  connection: TagConnection,
  { format, spool, timestamp, confirmedUid }: WriteRequest,
): Promise<WriteResult> {
  const driver = createDriver(connection);
  const codec = CODECS[format];
  if (connection.chipType !== codec.chipType) {
    throw new Refusal(`tags:errors.wrongChip.${codec.chipType}`);
  }

  const memory = await readMemory(driver);
  const image = codec.encodeSpool(spool, { capacity: memory.bytes.length, timestamp });
  if (image.length > memory.bytes.length) {
    throw new Refusal(`tags:errors.tooSmall.${codec.chipType}`);
  }
  const isWriteProtected = await runCommands(driver, () => driver.isWriteProtected(memory), {
    refused: 'locked',
    outOfRange: 'lost',
  });
  if (isWriteProtected) {
    throw new Refusal('tags:errors.locked');
  }
  if (!isBlank(driver, memory) && memory.uid !== confirmedUid) {
    return { status: 'needsConfirmation', reading: decodeReading(driver, memory) };
  }

  await runCommands(driver, () => writeImage(driver, memory, image), {
    refused: 'locked',
    outOfRange: 'lostWhileWriting',
  });
  await verifyImage(driver, image);
  return { status: 'written', uid: memory.uid };
}
