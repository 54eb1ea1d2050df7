import { ZERO, type Exact } from '@/domain/numbers/exact';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';
import type { Tone } from '@/theme';

export function getProfitTone(profit: Exact | null): Tone {
  if (profit === null) {
    return 'quiet';
  }
  return profit.isNegative() ? 'danger' : 'good';
}

export function formatProfit(profit: Exact | null, format: Format): string {
  if (profit === null) {
    return i18next.t('calculator:summary.profitUnknown');
  }
  if (profit.isNegative()) {
    return i18next.t('calculator:summary.loss', { amount: format.money(ZERO.minus(profit)) });
  }
  return i18next.t('calculator:summary.profit', { amount: format.money(profit) });
}
