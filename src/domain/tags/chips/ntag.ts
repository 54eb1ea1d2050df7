import { createDataView } from '../../formats/bytes';
import { formatHex } from '../bytes';
import { NTAG_HEADER_LENGTH, NTAG_IMAGE_LENGTH } from '../fixedLayout';
import type { ChipDriver, Transceive } from './chip';

const COMMANDS = { read: 0x30, write: 0xa2 };
const PAGE_LENGTH = 4;
const READ_RESPONSE_LENGTH = 16;
const NDEF_MAGIC_NUMBER = 0xe1;

/** Byte offsets in pages 0 to 3. */
const HEADER = { lockBytes: 10, magicNumber: 12, size: 14, access: 15 };

/** The page of the dynamic lock bytes, by the size byte of an NTAG213, NTAG215 and NTAG216. */
const DYNAMIC_LOCK_PAGES: Record<number, number> = { 0x12: 0x28, 0x3e: 0x82, 0x6d: 0xe2 };
/** The offset of AUTH0, the first password-protected page, from the dynamic lock bytes. */
const FIRST_PROTECTED_PAGE_OFFSET = 7;

/** Reading past the end halts the chip, so a smaller declared size is respected. */
function getReadableLength(header: readonly number[]): number {
  if (header[HEADER.magicNumber] !== NDEF_MAGIC_NUMBER) {
    return NTAG_IMAGE_LENGTH;
  }
  const declaredLength = NTAG_HEADER_LENGTH + (header[HEADER.size] ?? 0) * 8;
  return Math.min(declaredLength, NTAG_IMAGE_LENGTH);
}

function hasStaticLock(header: DataView): boolean {
  // The low four bits of the first lock byte cover the header, not user pages.
  const pageLockBits = header.getUint16(HEADER.lockBytes) & 0xf0ff;
  const writeAccess = header.getUint8(HEADER.access) & 0x0f;
  return pageLockBits !== 0 || writeAccess !== 0;
}

export function createNtagDriver(transceive: Transceive): ChipDriver {
  async function readFourPages(pageIndex: number): Promise<number[]> {
    const response = await transceive([COMMANDS.read, pageIndex]);
    if (response.length !== READ_RESPONSE_LENGTH) {
      throw new Error(`READ of pageIndex ${pageIndex} returned ${response.length} bytes`);
    }
    return response;
  }

  return {
    firstUserBlock: NTAG_HEADER_LENGTH / PAGE_LENGTH,
    markerBlocks: [4, 16],

    async readMemory() {
      const header = await readFourPages(0);
      const readableLength = getReadableLength(header);
      const bytes = [...header];
      while (bytes.length < readableLength) {
        bytes.push(...(await readFourPages(bytes.length / PAGE_LENGTH)));
      }
      return {
        // Byte 3 is a check byte between the two parts of the serial number.
        uid: formatHex([...header.slice(0, 3), ...header.slice(4, 8)]),
        bytes: Uint8Array.from(bytes.slice(0, readableLength)),
        blockLength: PAGE_LENGTH,
      };
    },

    readFirstBlock: () => readFourPages(0),

    async writeBlock(blockIndex, data) {
      await transceive([COMMANDS.write, blockIndex, ...data]);
    },

    async isWriteProtected({ bytes }) {
      const header = createDataView(bytes);
      if (hasStaticLock(header)) {
        return true;
      }
      const lockPage = DYNAMIC_LOCK_PAGES[header.getUint8(HEADER.size)];
      if (lockPage === undefined) {
        return false;
      }
      const configuration = createDataView(Uint8Array.from(await readFourPages(lockPage)));
      const hasDynamicLock = configuration.getUint16(0) !== 0;
      const firstProtectedPage = configuration.getUint8(FIRST_PROTECTED_PAGE_OFFSET);
      return hasDynamicLock || firstProtectedPage * PAGE_LENGTH < NTAG_IMAGE_LENGTH;
    },
  };
}
