export const TAG_FORMATS = ['openprinttag', 'anycubic', 'elegoo', 'tigertag'] as const;
export type TagFormat = (typeof TAG_FORMATS)[number];

export type ChipType = 'ntag' | 'iso15693';

/** In °C. */
export interface TemperatureRange {
  min: number;
  max: number;
}

/** What a tag says about a spool or bottle. Absent text is empty; any other absent value is null. */
export interface SpoolData {
  category: 'filament' | 'resin';
  type: string;
  brand: string;
  name: string;
  /** Lower-case `#rrggbb`. */
  color: string | null;
  /** The unit of `netAmount` and `remainingAmount`. */
  unit: 'g' | 'ml';
  netAmount: number | null;
  remainingAmount: number | null;
  /** In g/cm³. */
  density: number | null;
  emptySpoolGrams: number | null;
  diameterMm: number | null;
  nozzleTemperature: TemperatureRange | null;
  bedTemperature: TemperatureRange | null;
}

export const EMPTY_SPOOL: SpoolData = {
  category: 'filament',
  type: '',
  brand: '',
  name: '',
  color: null,
  unit: 'g',
  netAmount: null,
  remainingAmount: null,
  density: null,
  emptySpoolGrams: null,
  diameterMm: null,
  nozzleTemperature: null,
  bedTemperature: null,
};

interface EncodeOptions {
  /** The tag's memory size in bytes. */
  capacity: number;
  /** The current time in milliseconds since 1970. */
  timestamp: number;
}

/** In every method, `memory` starts at page 0 of the tag. */
export interface TagCodec {
  chipType: ChipType;
  supportsResin: boolean;
  hasMarker(memory: Uint8Array): boolean;
  /** Throws a `RangeError` if `memory` is truncated or malformed. */
  decodeSpool(memory: Uint8Array): SpoolData;
  /** Returns a memory image, which may exceed `capacity`. Throws a `Refusal` for unstorable values. */
  encodeSpool(spool: SpoolData, options: EncodeOptions): Uint8Array;
}
