import { useTranslation } from 'react-i18next';
import type { Limit } from '@/domain/access/plans';
import { Sheet } from '../common';

export function UpgradeSheet({ onClose }: { limit: Limit; onClose(): void }) {
  const { t } = useTranslation('navigation');
  return <Sheet title={t('Plan.title')} onClose={onClose} />;
}
