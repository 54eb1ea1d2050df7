import type { Exact } from '@/domain/numbers/exact';
import type { Tone } from '@/theme';

export function getSignTone(value: Exact | null): Tone | undefined {
  if (value === null || value.isZero()) {
    return undefined;
  }
  return value.isNegative() ? 'danger' : 'good';
}
