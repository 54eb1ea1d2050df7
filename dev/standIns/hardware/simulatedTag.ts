import { parseHex } from '@/domain/tags/bytes';
import type { TagConnection } from '@/domain/tags/chips/chip';

export interface SimulatedTag extends TagConnection {
  memory: Uint8Array;
  /** Returns the tag to the phone's range after `writesBeforeLoss` has removed it. */
  present(): void;
}

interface TagOptions {
  /** In hex, most significant byte first: 7 bytes for an NTAG, 8 for an ISO 15693 tag. */
  uid?: string;
  /** A memory image from a codec. */
  image?: Uint8Array;
  /** The size of the user memory in bytes. */
  capacity?: number;
  isPasswordProtected?: boolean;
  /** The tag leaves the phone's range once, after this many block writes. */
  writesBeforeLoss?: number;
  /** Writes to this block are acknowledged and not stored. */
  defectiveBlock?: number;
}

const BLOCK_LENGTH = 4;

/** The behaviour that both chip families share. */
function createBlockStorage(memory: Uint8Array, options: TagOptions) {
  let writeCount = 0;
  let isInRange = true;
  function assertInRange() {
    if (!isInRange) {
      throw new Error('the tag is out of range');
    }
  }
  return {
    assertInRange,
    present() {
      isInRange = true;
    },
    readBlocks(blockIndex: number, blockCount: number): number[] {
      const offset = blockIndex * BLOCK_LENGTH;
      return Array.from(memory.subarray(offset, offset + blockCount * BLOCK_LENGTH));
    },
    /** Returns false if the chip refuses the write. */
    writeBlock(blockIndex: number, data: number[]): boolean {
      isInRange = writeCount !== options.writesBeforeLoss;
      writeCount += 1;
      assertInRange();
      if (options.isPasswordProtected) {
        return false;
      }
      if (blockIndex !== options.defectiveBlock) {
        memory.set(data, blockIndex * BLOCK_LENGTH);
      }
      return true;
    },
  };
}

/** An NTAG213, or a smaller chip with the same commands if `capacity` is below 144. */
export function createNtag(options: TagOptions = {}): SimulatedTag {
  const { uid = '04a1b2c3d4e5f6', image = [], capacity = 144, isPasswordProtected } = options;
  const configurationOffset = 16 + capacity;
  const firstProtectedPage = isPasswordProtected ? 4 : 0xff;
  const memory = new Uint8Array(configurationOffset + 20);
  memory.set(image);
  memory.set(parseHex(`${uid.slice(0, 6)}00${uid.slice(6)}`));
  memory.set([0xe1, 0x10, capacity / 8, 0x00], 12);
  memory.set([0, 0, 0, 0xbd, 4, 0, 0, firstProtectedPage], configurationOffset);
  const storage = createBlockStorage(memory, options);

  return {
    chipType: 'ntag',
    memory,
    present: storage.present,
    async transceive([command, pageIndex = 0, ...data]) {
      storage.assertInRange();
      if (command === 0x30) {
        return storage.readBlocks(pageIndex, 4);
      }
      if (command === 0xa2 && storage.writeBlock(pageIndex, data)) {
        return [0x0a];
      }
      throw new Error(`NAK for command ${command} at pageIndex ${pageIndex}`);
    },
  };
}

/** An ICODE SLIX2, or another ISO 15693 chip of `capacity` bytes. */
export function createIso15693Tag(options: TagOptions = {}): SimulatedTag {
  const { uid = 'e004010811223344', image = [], capacity = 320 } = options;
  const memory = new Uint8Array(capacity);
  memory.set(image);
  const storage = createBlockStorage(memory, options);
  const memorySize = [capacity / BLOCK_LENGTH - 1, BLOCK_LENGTH - 1];

  return {
    chipType: 'iso15693',
    memory,
    present: storage.present,
    async transceive([, command, blockIndex = 0, ...data]) {
      storage.assertInRange();
      if (command === 0x2b) {
        return [0x00, 0x0f, ...parseHex(uid).reverse(), 0x00, 0x00, ...memorySize, 0x01];
      }
      if (command === 0x23) {
        return [0x00, ...storage.readBlocks(blockIndex, (data[0] ?? 0) + 1)];
      }
      if (command === 0x21 && storage.writeBlock(blockIndex, data)) {
        return [0x00];
      }
      return [0x01, 0x0f];
    },
  };
}

export function createMifareClassicTag(): SimulatedTag {
  return { ...createNtag(), chipType: 'mifareClassic' };
}
