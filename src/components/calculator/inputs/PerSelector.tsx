import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/common';
import { PER_KINDS, type Per } from '@/domain/records/calculationFields';

interface Props {
  lineName: string;
  value: Per;
  onChange(per: Per): void;
}

export function PerSelector({ lineName, value, onChange }: Props) {
  const { t } = useTranslation('calculator');
  return (
    <Segmented
      label={t('per.label', { name: lineName })}
      options={PER_KINDS.map(per => ({ value: per, label: t(`per.${per}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
