import type { MadeFile, OpenedFile } from '@/domain/files';
import type { DecimalMark } from '@/domain/numbers/typedNumber';
import type { Device } from '@/store/device';

export interface Locale {
  tag: string;
  currency: string;
  decimalMark: DecimalMark;
}

export interface Files {
  /** Null when the user cancels. Any file may be picked: readers go by content. */
  pick(): Promise<OpenedFile | null>;
  /** The share sheet on a phone, a download in a browser. False when cancelled. */
  share(file: MadeFile): Promise<boolean>;
}

export interface TextSharing {
  /** Where there is no share sheet, the text goes to the clipboard. */
  share(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  copy(text: string): Promise<void>;
}

/** Only browsers need this: on a phone, an active gesture already stops its scroll views. */
export interface TouchScrollGuard {
  /** Blocks touch scrolling whenever `isBlocked` returns true. Returns an uninstall function. */
  install(isBlocked: () => boolean): () => void;
}

export interface CoreServices {
  device: Device;
  locale: Locale;
  files: Files;
  textSharing: TextSharing;
  touchScrollGuard?: TouchScrollGuard;
}
