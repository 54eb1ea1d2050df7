/** A number as it is stored: plain digits with an optional sign and point. */
export type Decimal = string;
export type Numeric = Exact | Decimal | number;

const powers = [1n];

function tenTo(places: number): bigint {
  return (powers[places] ??= tenTo(places - 1) * 10n);
}

/** A fraction of two integers, so that nothing is lost before it is rounded. */
export class Exact {
  /** `bottom` is always positive. */
  constructor(
    readonly top: bigint,
    readonly bottom: bigint,
  ) {}

  plus(other: Numeric): Exact {
    const { top, bottom } = exact(other);
    return this.add(top, bottom);
  }

  minus(other: Numeric): Exact {
    const { top, bottom } = exact(other);
    return this.add(-top, bottom);
  }

  times(other: Numeric): Exact {
    const { top, bottom } = exact(other);
    return new Exact(this.top * top, this.bottom * bottom);
  }

  over(other: Numeric): Exact {
    const { top, bottom } = exact(other);
    if (top === 0n) {
      throw new RangeError('Division by zero');
    }
    return top > 0n
      ? new Exact(this.top * bottom, this.bottom * top)
      : new Exact(-this.top * bottom, this.bottom * -top);
  }

  /** Halves round away from zero. */
  round(places: number): Exact {
    const scale = tenTo(places);
    if (this.bottom === scale) {
      return this;
    }
    const half = this.top < 0n ? -this.bottom : this.bottom;
    return new Exact((this.top * scale * 2n + half) / (this.bottom * 2n), scale);
  }

  ceil(): Exact {
    const whole = this.top / this.bottom;
    return new Exact(whole * this.bottom < this.top ? whole + 1n : whole, 1n);
  }

  compare(other: Numeric): number {
    const { top, bottom } = exact(other);
    const same = bottom === this.bottom;
    const left = same ? this.top : this.top * bottom;
    const right = same ? top : top * this.bottom;
    return left === right ? 0 : left < right ? -1 : 1;
  }

  isZero(): boolean {
    return this.top === 0n;
  }

  isPositive(): boolean {
    return this.top > 0n;
  }

  isNegative(): boolean {
    return this.top < 0n;
  }

  toFixed(places: number): string {
    const { top } = this.round(places);
    const digits = String(top < 0n ? -top : top).padStart(places + 1, '0');
    const point = digits.length - places;
    const fraction = places > 0 ? `.${digits.slice(point)}` : '';
    return `${top < 0n ? '-' : ''}${digits.slice(0, point)}${fraction}`;
  }

  /** The stored form: at most `places` decimals, with no trailing zeros. */
  toDecimal(places = 6): Decimal {
    const fixed = this.toFixed(places);
    return places > 0 ? fixed.replace(/\.?0+$/, '') : fixed;
  }

  /** For drawing and output only; never compute money from the result. */
  toNumber(): number {
    return Number(this.toFixed(12));
  }

  private add(top: bigint, bottom: bigint): Exact {
    if (bottom === this.bottom) {
      return new Exact(this.top + top, bottom);
    }
    // Decimals share a denominator, which keeps long sums small.
    if (this.bottom % bottom === 0n) {
      return new Exact(this.top + top * (this.bottom / bottom), this.bottom);
    }
    if (bottom % this.bottom === 0n) {
      return new Exact(this.top * (bottom / this.bottom) + top, bottom);
    }
    return new Exact(this.top * bottom + top * this.bottom, this.bottom * bottom);
  }
}

function fromDecimal(text: Decimal): Exact {
  const point = text.indexOf('.');
  return point < 0
    ? new Exact(BigInt(text), 1n)
    : new Exact(
        BigInt(text.slice(0, point) + text.slice(point + 1)),
        tenTo(text.length - point - 1),
      );
}

/** A JavaScript number counts as the decimal it prints as: 0.1 is one tenth. */
export function exact(value: Numeric): Exact {
  if (typeof value === 'object') {
    return value;
  }
  if (typeof value === 'string') {
    return fromDecimal(value);
  }
  if (Number.isInteger(value)) {
    return new Exact(BigInt(value), 1n);
  }
  const [digits = '', shift = '0'] = String(value).split('e-');
  const { top, bottom } = fromDecimal(digits);
  return new Exact(top, bottom * tenTo(Number(shift)));
}

export const ZERO = exact(0);
export const ONE = exact(1);
export const QTY_PLACES = 4;

/** 15 becomes 0.15. */
export function percent(value: Numeric): Exact {
  return exact(value).over(100);
}

/** Returns `part` as a percentage of `whole`, or null if `part` is unknown or `whole` ≤ 0. */
export function calculatePercentage(part: Exact | null, whole: Exact): Exact | null {
  if (part === null || !whole.isPositive()) {
    return null;
  }
  return part.times(100).over(whole);
}

export function sum(values: readonly Numeric[]): Exact {
  return values.reduce<Exact>((total, value) => total.plus(value), ZERO);
}

/** One unknown part makes the whole sum unknown. */
export function sumIfKnown(values: readonly (Numeric | null | undefined)[]): Exact | null {
  return values.every(value => value != null) ? sum(values) : null;
}
