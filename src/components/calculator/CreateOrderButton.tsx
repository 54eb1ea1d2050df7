import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useCreateOrder } from './useCreateOrder';

export function CreateOrderButton() {
  const { t } = useTranslation('calculator');
  const createOrder = useCreateOrder();
  if (!useOpenRoutes().includes('Order')) {
    return null;
  }
  return <Button variant="primary" label={t('order.create')} onPress={createOrder} />;
}
