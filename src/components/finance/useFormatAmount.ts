import { useTranslation } from 'react-i18next';
import type { Numeric } from '@/domain/numbers/exact';
import { useFormat } from '@/hooks/useFormat';

/** Keeps every stored decimal, so that figures add up as shown. Null becomes "Unknown". */
export function useFormatAmount(): (amount: Numeric | null) => string {
  const { t } = useTranslation('finance');
  const format = useFormat();
  return amount => (amount === null ? t('unknown') : format.formatStoredAmount(amount));
}
