/** A file that is read in ranges, so that a large one is never loaded whole. */
export interface OpenedFile {
  name: string;
  size: number;
  /** Returns fewer bytes where the file ends first. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface MadeFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}
