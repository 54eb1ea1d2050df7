import { useTranslation } from 'react-i18next';
import { groupOf, type MachineDraft } from '@/domain/equipment/machines';
import { joinDetails } from '@/i18n/joinDetails';
import { usePowerText } from './usePowerText';

/** Returns a formatter of a machine's type and power, such as "FDM printer · 105 W". */
export function useMachineSubtitle(): (machine: MachineDraft) => string {
  const { t } = useTranslation('equipment');
  const formatPower = usePowerText();
  return machine => joinDetails([t(`group.${groupOf(machine)}`), formatPower(machine)]);
}
