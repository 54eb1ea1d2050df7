import { QTY_PLACES } from './exact';
import type { NumberRule } from './typedNumber';

/** What each kind of number may be, for the field and the stored record alike. */
export const RULES = {
  g: { measure: 'g', max: 10_000_000, places: QTY_PLACES },
  ml: { measure: 'ml', max: 10_000_000, places: QTY_PLACES },
  pcs: { measure: 'pcs', max: 10_000_000, places: QTY_PLACES },
  count: { measure: 'pcs', max: 100_000, places: 0, positive: true },
  money: { measure: 'money', max: 100_000_000_000, places: 6 },
  share: { measure: 'percent', max: 100, places: 4 },
  failureShare: { measure: 'percent', max: 99, places: 4 },
  markup: { measure: 'percent', max: 100_000, places: 4 },
  minutes: { measure: 'minutes', max: 100_000, places: 4 },
  seconds: { measure: 'plain', max: 36_000_000, places: 4 },
  watts: { measure: 'plain', max: 50_000, places: 2 },
  lifetimeHours: { measure: 'plain', max: 1_000_000, places: 2, positive: true },
  density: { measure: 'plain', max: 25, places: 4, positive: true },
} as const satisfies Record<string, NumberRule>;
