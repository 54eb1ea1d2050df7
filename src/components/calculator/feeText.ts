import { exact, type Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import type { Fees } from '@/domain/records/calculationFields';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';

export const PERCENT_FEES = ['marketplacePct', 'acquiringPct'] as const;
export const FIXED_FEES = ['feePerOrder', 'feePerPiece'] as const;

/** Returns one phrase for each fee that is not 0. */
export function describeFees(fees: Fees, format: Format): string[] {
  const describeGroup = (names: readonly (keyof Fees)[], formatValue: (fee: Decimal) => string) =>
    names
      .filter(name => exact(fees[name]).isPositive())
      .map(name =>
        i18next.t(`calculator:fees.summary.${name}`, { value: formatValue(fees[name]) }),
      );
  return [
    ...describeGroup(PERCENT_FEES, pct => format.percent(pct, RULES.share.places)),
    ...describeGroup(FIXED_FEES, format.rate),
  ];
}
