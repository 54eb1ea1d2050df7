import { useTranslation } from 'react-i18next';
import { Progress } from '@/components/common';
import type { Exact } from '@/domain/numbers/exact';

export function PaybackBar({ paybackPct }: { paybackPct: Exact }) {
  const { t } = useTranslation('equipment');
  const fraction = paybackPct.toNumber() / 100;
  return (
    <Progress
      label={t('page.payback')}
      share={fraction}
      tone={fraction >= 1 ? 'good' : undefined}
    />
  );
}
