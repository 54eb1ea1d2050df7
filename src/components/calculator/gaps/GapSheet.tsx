import { useTranslation } from 'react-i18next';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import type { Gap } from '@/domain/pricing/gaps';
import { update } from '@/domain/records/change';
import { updateSettings } from '@/domain/records/settings';
import { useAccess } from '@/hooks/useReplica';
import { AmountSheet } from './AmountSheet';
import { BatchPriceSheet } from './BatchPriceSheet';
import { DraftFieldsSheet } from './DraftFieldsSheet';

/** Opens the form that fills `gap`, over the calculator. */
export function GapSheet({ gap, onClose }: { gap: Gap; onClose(): void }) {
  const { t } = useTranslation(['calculator', 'equipment']);
  const canEditSettings = useAccess().sections.includes('settings');

  if (gap.type === 'tariff') {
    return (
      <AmountSheet
        title={t('settings.tariffTitle')}
        label={t('settings.tariff')}
        hint={t('gaps.tariff.hint')}
        buildChanges={kwhPrice => updateSettings({ kwhPrice })}
        onClose={onClose}
      />
    );
  }
  if (gap.type === 'laborRate' && canEditSettings) {
    return (
      <AmountSheet
        title={t('labor.rate', { name: t(`labor.kinds.${gap.kind}`) })}
        label={t('gaps.laborRate.label')}
        hint={t('gaps.laborRate.hint')}
        buildChanges={rate => updateSettings({ [`laborRate:${gap.kind}`]: rate })}
        onClose={onClose}
      />
    );
  }
  if (gap.type === 'purchaseCost') {
    return (
      <AmountSheet
        title={gap.name}
        label={t('equipment:form.purchaseCost')}
        hint={t('equipment:form.purchaseCostHint')}
        buildChanges={purchaseCost => [update('machine', gap.machineId, { purchaseCost })]}
        onClose={onClose}
      />
    );
  }
  if (gap.type === 'unpricedStock' || gap.type === 'estimatedPrice') {
    return <BatchPriceSheet itemId={gap.itemId} onClose={onClose} />;
  }
  if (gap.type === 'shortage') {
    return <ReceiveSheet itemId={gap.itemId} onClose={onClose} />;
  }
  return <DraftFieldsSheet gap={gap} onClose={onClose} />;
}
