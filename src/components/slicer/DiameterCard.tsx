import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, Segmented } from '@/components/common';
import { FieldFrame } from '@/components/form';
import { useFormat } from '@/hooks/useFormat';
import { usePreference } from '@/hooks/usePreference';
import type { Preference } from '@/store/preferences';

const DIAMETERS_MM = ['1.75', '2.85'] as const;

export const diameterPreference: Preference<(typeof DIAMETERS_MM)[number]> = {
  key: 'filamentDiameter',
  schema: z.enum(DIAMETERS_MM),
  fallback: '1.75',
};

/** Asks for the diameter that Cura and Kiri:Moto omit. */
export function DiameterCard() {
  const { t } = useTranslation('slicer');
  const format = useFormat();
  const [diameter, setDiameter] = usePreference(diameterPreference);
  const options = DIAMETERS_MM.map(value => ({
    value,
    label: t('diameter.option', { value: format.number(value) }),
  }));
  return (
    <Card>
      <FieldFrame label={t('diameter.label')} hint={t('diameter.hint')}>
        <Segmented
          label={t('diameter.label')}
          options={options}
          value={diameter}
          onChange={setDiameter}
        />
      </FieldFrame>
    </Card>
  );
}
