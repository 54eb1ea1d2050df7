import { useTranslation } from 'react-i18next';
import { Text } from '../common';
import { usePurchases } from './usePurchases';

/** The billing service reports no prices, so every offer says where they are shown. */
export function PriceNote() {
  const { t } = useTranslation('plans');
  const { status } = usePurchases();
  if (status === 'ownerOnly' || status === 'unavailable') {
    return null;
  }
  return (
    <Text variant="small" tone="quiet">
      {t('priceNote')}
    </Text>
  );
}
