import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/contexts/overlays';
import type { Shortage } from '@/domain/stock/shortages';
import { useFormat } from './useFormat';

/** The returned function resolves to true at once if `shortages` is empty. */
export function useShortageConfirmation(): (shortages: readonly Shortage[]) => Promise<boolean> {
  const { t } = useTranslation('stock');
  const format = useFormat();
  return useCallback(
    async shortages => {
      if (shortages.length === 0) {
        return true;
      }
      const lines = shortages.map(({ name, unit, missingQty }) =>
        t('shortage.line', { name, qty: format.quantity(missingQty, unit) }),
      );
      return confirm({
        title: t('shortage.title'),
        message: `${lines.join('\n')}\n\n${t('shortage.message')}`,
        confirmLabel: t('shortage.confirm'),
      });
    },
    [t, format],
  );
}
