import { Refusal } from '../refusal';
import {
  decodeText,
  decodeUnsigned,
  encodeText,
  encodeUnsigned,
  formatHex,
  parseHex,
  sliceBytes,
} from './bytes';
import type { TemperatureRange } from './spoolData';

type LayoutField = readonly [offset: number, length: number];

/** Pages 0 to 39 of an NTAG213: its header and all of its user memory. */
export const NTAG_IMAGE_LENGTH = 160;
export const NTAG_HEADER_LENGTH = 16;

/** A range field holds its minimum in the first half and its maximum in the second. */
function splitRange([offset, length]: LayoutField): [LayoutField, LayoutField] {
  const halfLength = length / 2;
  return [
    [offset, halfLength],
    [offset + halfLength, halfLength],
  ];
}

/** Reads and writes fields at fixed offsets. These formats store an absent number as zero. */
export class FixedLayout {
  constructor(
    private readonly memory: Uint8Array,
    private readonly byteOrder: 'bigEndian' | 'littleEndian',
  ) {}

  readText(field: LayoutField): string {
    return decodeText(sliceBytes(this.memory, ...field));
  }

  writeText([offset, length]: LayoutField, text: string): void {
    this.memory.set(encodeText(text, length), offset);
  }

  readUnsigned(field: LayoutField): number {
    return decodeUnsigned(this.readOrdered(field));
  }

  /** Returns the stored integer divided by `scale`, or null if it is zero. */
  readOptional(field: LayoutField, scale = 1): number | null {
    const value = this.readUnsigned(field);
    return value === 0 ? null : value / scale;
  }

  /** Stores `value` multiplied by `scale`, rounded. Throws a `Refusal` if that overflows `field`. */
  writeUnsigned([offset, length]: LayoutField, value: number | null, scale = 1): void {
    const scaledValue = Math.round((value ?? 0) * scale);
    const maxValue = 256 ** length - 1;
    if (scaledValue > maxValue) {
      throw new Refusal('tags:errors.valueTooLarge', { value: value ?? 0, max: maxValue / scale });
    }
    this.memory.set(this.convertOrder(encodeUnsigned(scaledValue, length)), offset);
  }

  readRange(field: LayoutField): TemperatureRange | null {
    const [minField, maxField] = splitRange(field);
    const max = this.readUnsigned(maxField);
    return max === 0 ? null : { min: this.readUnsigned(minField), max };
  }

  writeRange(field: LayoutField, range: TemperatureRange | null): void {
    const [minField, maxField] = splitRange(field);
    this.writeUnsigned(minField, range?.min ?? null);
    this.writeUnsigned(maxField, range?.max ?? null);
  }

  /** Reads a 32-bit RGBA value. Transparent black means that no color is set. */
  readColor(field: LayoutField): string | null {
    const hex = formatHex(this.readOrdered(field));
    return hex === '00000000' ? null : `#${hex.slice(0, 6)}`;
  }

  writeColor([offset]: LayoutField, color: string | null): void {
    if (color !== null) {
      this.memory.set(this.convertOrder(parseHex(`${color.slice(1)}ff`)), offset);
    }
  }

  private readOrdered(field: LayoutField): Uint8Array {
    return this.convertOrder(sliceBytes(this.memory, ...field));
  }

  /** Converts between big-endian and `byteOrder`, in either direction. */
  private convertOrder(bytes: Uint8Array): Uint8Array {
    return this.byteOrder === 'bigEndian' ? bytes : Uint8Array.from(bytes).reverse();
  }
}
