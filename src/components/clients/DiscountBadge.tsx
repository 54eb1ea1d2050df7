import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import { exact, type Decimal } from '@/domain/numbers/exact';
import { useFormat } from '@/hooks/useFormat';

export function DiscountBadge({ pct }: { pct: Decimal | null | undefined }) {
  const { t } = useTranslation('clients');
  const format = useFormat();
  return exact(pct ?? 0).isPositive() ? (
    <Badge tone="good" label={t('discount', { percent: format.percent(pct, 2) })} />
  ) : null;
}
