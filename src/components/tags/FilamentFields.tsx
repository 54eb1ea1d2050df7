import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segmented, Stack } from '@/components/common';
import { FieldFrame, FormNumber } from '@/components/form';
import type { Decimal } from '@/domain/numbers/exact';
import type { NumberRule } from '@/domain/numbers/typedNumber';
import { useFormat } from '@/hooks/useFormat';
import type { WriteValues } from './writeForm';

const DIAMETERS_MM = ['1.75', '2.85'];

const TEMPERATURE_RULES = {
  nozzle: { measure: 'plain', max: 500, places: 0 },
  bed: { measure: 'plain', max: 250, places: 0 },
} satisfies Record<string, NumberRule>;

export function FilamentFields({ control }: { control: Control<WriteValues> }) {
  const { t } = useTranslation('tags');
  const format = useFormat();
  const { field: diameterField } = useController({ control, name: 'diameterMm' });
  const diameterOptions = DIAMETERS_MM.map(value => ({
    value,
    label: t('millimeters', { value: format.number(value) }),
  }));

  function renderRange(heater: keyof typeof TEMPERATURE_RULES) {
    const fieldProps = {
      control,
      rule: TEMPERATURE_RULES[heater],
      suffix: t('celsius'),
      grow: true,
    };
    const checkMax = (max: Decimal, values: WriteValues) =>
      Number(max) < Number(values[`${heater}Min`]) ? t('write.maxBelowMin') : undefined;
    return (
      <Stack row align="flex-start">
        <FormNumber {...fieldProps} name={`${heater}Min`} label={t(`fields.${heater}Min`)} />
        <FormNumber
          {...fieldProps}
          name={`${heater}Max`}
          label={t(`fields.${heater}Max`)}
          check={checkMax}
        />
      </Stack>
    );
  }

  return (
    <>
      <FieldFrame label={t('fields.diameter')}>
        <Segmented
          label={t('fields.diameter')}
          options={diameterOptions}
          value={diameterField.value}
          onChange={diameterField.onChange}
        />
      </FieldFrame>
      {renderRange('nozzle')}
      {renderRange('bed')}
    </>
  );
}
