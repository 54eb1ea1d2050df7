const KEY_VALUE_PAIR = /^([^=:,]{1,60})[=:,](.*)$/;
/** Quotes around a semicolon are kept for `splitTextList`. */
const QUOTED_VALUE = /^"([^";]*)"$/;
const MAX_VALUE_LENGTH = 4000;

/** The key-value pairs of a slicer file. Keys are lowercase, and may repeat. */
export class Metadata {
  private readonly valuesByKey = new Map<string, string[]>();

  addValue(key: string, value: string): void {
    const normalizedValue = value.trim().slice(0, MAX_VALUE_LENGTH).replace(QUOTED_VALUE, '$1');
    if (normalizedValue === '') {
      return;
    }
    const normalizedKey = key.trim().toLowerCase().replace(/\s+/g, ' ');
    const values = this.valuesByKey.get(normalizedKey) ?? [];
    values.push(normalizedValue);
    this.valuesByKey.set(normalizedKey, values);
  }

  /** Adds each of `lines` that has the form `key = value`, `key: value` or `key,value`. */
  addLines(lines: readonly string[]): void {
    for (const line of lines) {
      const [, key, value] = KEY_VALUE_PAIR.exec(line) ?? [];
      if (key !== undefined && value !== undefined) {
        this.addValue(key, value);
      }
    }
  }

  /** Returns the first value of the first of `keys` that is present. */
  getValue(...keys: string[]): string | undefined {
    const presentKey = keys.find(key => this.valuesByKey.has(key));
    return presentKey === undefined ? undefined : this.getValues(presentKey)[0];
  }

  getLastValue(key: string): string | undefined {
    const values = this.getValues(key);
    return values[values.length - 1];
  }

  getValues(key: string): readonly string[] {
    return this.valuesByKey.get(key) ?? [];
  }
}

export function splitLines(text: string): string[] {
  return text.split(/[\r\n]+/);
}
