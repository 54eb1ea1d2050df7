import type { ChipType } from '../spoolData';

/** Sends one raw command. Rejects if the tag refuses it or is out of range. */
export type Transceive = (command: number[]) => Promise<number[]>;

/** A tag in range of the phone. */
export interface TagConnection {
  chipType: ChipType | 'mifareClassic' | 'unsupported';
  transceive: Transceive;
}

export interface ChipMemory {
  /** The chip's serial number in lower-case hex, most significant byte first. */
  uid: string;
  /** Starts at block 0. */
  bytes: Uint8Array;
  blockLength: number;
}

/** The command set of one chip family. */
export interface ChipDriver {
  /** The index of the first block that holds user data. */
  firstUserBlock: number;
  /** The indexes of the blocks by which formats on this chip are recognized. */
  markerBlocks: readonly number[];
  readMemory(): Promise<ChipMemory>;
  readFirstBlock(): Promise<unknown>;
  writeBlock(blockIndex: number, data: Uint8Array): Promise<void>;
  isWriteProtected(memory: ChipMemory): Promise<boolean>;
}
