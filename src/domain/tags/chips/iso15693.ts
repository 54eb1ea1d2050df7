import { ByteReader, formatHex } from '../bytes';
import type { ChipDriver, Transceive } from './chip';

const COMMANDS = { writeBlock: 0x21, readBlocks: 0x23, getSystemInfo: 0x2b };
const HIGH_DATA_RATE_FLAG = 0x02;
const ERROR_FLAG = 0x01;
const INFO_FLAGS = { storageFormat: 0x01, applicationFamily: 0x02, memorySize: 0x04 };
const UID_LENGTH = 8;
const BLOCKS_PER_READ = 16;

function parseSystemInfo(response: number[]) {
  const reader = new ByteReader(Uint8Array.from(response));
  const infoFlags = reader.readUnsigned(1);
  // The UID is sent least significant byte first.
  const uid = formatHex(reader.readBytes(UID_LENGTH).reverse());
  for (const optionalField of [INFO_FLAGS.storageFormat, INFO_FLAGS.applicationFamily]) {
    if (infoFlags & optionalField) {
      reader.readBytes(1);
    }
  }
  if (!(infoFlags & INFO_FLAGS.memorySize)) {
    throw new Error(`infoFlags ${infoFlags} declare no memory size`);
  }
  const blockCount = reader.readUnsigned(1) + 1;
  const blockLength = (reader.readUnsigned(1) & 0x1f) + 1;
  return { uid, blockCount, blockLength };
}

export function createIso15693Driver(transceive: Transceive): ChipDriver {
  async function sendCommand(command: number, ...parameters: number[]): Promise<number[]> {
    const [flags, ...data] = await transceive([HIGH_DATA_RATE_FLAG, command, ...parameters]);
    if (flags === undefined || flags & ERROR_FLAG) {
      throw new Error(`command ${formatHex([command])} failed with code ${formatHex(data)}`);
    }
    return data;
  }

  function readBlocks(blockIndex: number, blockCount: number): Promise<number[]> {
    return sendCommand(COMMANDS.readBlocks, blockIndex, blockCount - 1);
  }

  return {
    firstUserBlock: 0,
    markerBlocks: [0],

    async readMemory() {
      const systemInfo = await sendCommand(COMMANDS.getSystemInfo);
      const { uid, blockCount, blockLength } = parseSystemInfo(systemInfo);
      const bytes: number[] = [];
      for (let blockIndex = 0; blockIndex < blockCount; blockIndex += BLOCKS_PER_READ) {
        const requestedCount = Math.min(BLOCKS_PER_READ, blockCount - blockIndex);
        bytes.push(...(await readBlocks(blockIndex, requestedCount)));
      }
      return { uid, bytes: Uint8Array.from(bytes), blockLength };
    },

    readFirstBlock: () => readBlocks(0, 1),

    async writeBlock(blockIndex, data) {
      await sendCommand(COMMANDS.writeBlock, blockIndex, ...data);
    },

    /** Only the capability container is checked; a password shows when a write is refused. */
    async isWriteProtected({ bytes: [magicNumber, accessByte = 0] }) {
      return magicNumber === 0xe1 && (accessByte & 0x03) !== 0;
    },
  };
}
