/** A number as it is stored: plain digits with an optional sign and point. */
export type Decimal = string;
export type Numeric = Exact | Decimal | number;

const powersOfTen = [1n];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= getPowerOfTen(exponent - 1) * 10n);
}

/** A fraction of two integers, so that nothing is lost before it is rounded. */
export class Exact {
  /** `denominator` is always positive. */
  constructor(
    readonly numerator: bigint,
    readonly denominator: bigint,
  ) {}

  plus(other: Numeric): Exact {
    const { numerator, denominator } = exact(other);
    return this.add(numerator, denominator);
  }

  minus(other: Numeric): Exact {
    const { numerator, denominator } = exact(other);
    return this.add(-numerator, denominator);
  }

  times(other: Numeric): Exact {
    const { numerator, denominator } = exact(other);
    return new Exact(this.numerator * numerator, this.denominator * denominator);
  }

  over(other: Numeric): Exact {
    const { numerator, denominator } = exact(other);
    if (numerator === 0n) {
      throw new RangeError('Division by zero');
    }
    return numerator > 0n
      ? new Exact(this.numerator * denominator, this.denominator * numerator)
      : new Exact(-this.numerator * denominator, this.denominator * -numerator);
  }

  /** Halves round away from zero. */
  round(places: number): Exact {
    const scale = getPowerOfTen(places);
    if (this.denominator === scale) {
      return this;
    }
    const half = this.numerator < 0n ? -this.denominator : this.denominator;
    return new Exact((this.numerator * scale * 2n + half) / (this.denominator * 2n), scale);
  }

  ceil(): Exact {
    const quotient = this.numerator / this.denominator;
    return new Exact(quotient * this.denominator < this.numerator ? quotient + 1n : quotient, 1n);
  }

  compare(other: Numeric): number {
    const { numerator, denominator } = exact(other);
    const hasSameDenominator = denominator === this.denominator;
    const left = hasSameDenominator ? this.numerator : this.numerator * denominator;
    const right = hasSameDenominator ? numerator : numerator * this.denominator;
    return left === right ? 0 : left < right ? -1 : 1;
  }

  isZero(): boolean {
    return this.numerator === 0n;
  }

  isPositive(): boolean {
    return this.numerator > 0n;
  }

  isNegative(): boolean {
    return this.numerator < 0n;
  }

  toFixed(places: number): string {
    const { numerator } = this.round(places);
    const digits = String(numerator < 0n ? -numerator : numerator).padStart(places + 1, '0');
    const pointIndex = digits.length - places;
    const fraction = places > 0 ? `.${digits.slice(pointIndex)}` : '';
    return `${numerator < 0n ? '-' : ''}${digits.slice(0, pointIndex)}${fraction}`;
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

  private add(numerator: bigint, denominator: bigint): Exact {
    if (denominator === this.denominator) {
      return new Exact(this.numerator + numerator, denominator);
    }
    // Decimals share a denominator, which keeps long sums small.
    if (this.denominator % denominator === 0n) {
      return new Exact(
        this.numerator + numerator * (this.denominator / denominator),
        this.denominator,
      );
    }
    if (denominator % this.denominator === 0n) {
      return new Exact(this.numerator * (denominator / this.denominator) + numerator, denominator);
    }
    return new Exact(
      this.numerator * denominator + numerator * this.denominator,
      this.denominator * denominator,
    );
  }
}

function parseDecimal(text: Decimal): Exact {
  const pointIndex = text.indexOf('.');
  return pointIndex < 0
    ? new Exact(BigInt(text), 1n)
    : new Exact(
        BigInt(text.slice(0, pointIndex) + text.slice(pointIndex + 1)),
        getPowerOfTen(text.length - pointIndex - 1),
      );
}

/** A JavaScript number counts as the decimal it prints as: 0.1 is one tenth. */
export function exact(value: Numeric): Exact {
  if (typeof value === 'object') {
    return value;
  }
  if (typeof value === 'string') {
    return parseDecimal(value);
  }
  if (Number.isInteger(value)) {
    return new Exact(BigInt(value), 1n);
  }
  const [digits = '', exponent = '0'] = String(value).split('e-');
  const { numerator, denominator } = parseDecimal(digits);
  return new Exact(numerator, denominator * getPowerOfTen(Number(exponent)));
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

/** Returns null if any of `values` is null or undefined. */
export function sumIfKnown(values: readonly (Numeric | null | undefined)[]): Exact | null {
  return values.every(value => value != null) ? sum(values) : null;
}
