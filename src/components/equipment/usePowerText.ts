import { useTranslation } from 'react-i18next';
import type { MachineDraft } from '@/domain/equipment/machines';
import { useFormat } from '@/hooks/useFormat';

/** A machine's average power, which says so when it is an estimate. */
export function usePowerText(): (machine: MachineDraft) => string {
  const { t } = useTranslation('equipment');
  const format = useFormat();
  return ({ watts, wattsEstimated }) =>
    t(wattsEstimated ? 'wattsEstimated' : 'watts', { watts: format.number(watts) });
}
