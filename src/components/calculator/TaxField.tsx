import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { NumberField, SelectField } from '@/components/form';
import type { ParsedProps } from '@/components/form/ParsedField';
import { RULES } from '@/domain/numbers/rules';
import { TAX_KINDS, type Tax } from '@/domain/records/calculationFields';

/** The inherited props apply to the rate input. */
interface Props extends Pick<ParsedProps, 'error' | 'onFaulty' | 'keepsTextOnFocus' | 'ref'> {
  value: Tax;
  onChange(tax: Tax): void;
}

/** Edits a tax rate and its kind. A blank rate is reported as "0". */
export function TaxField({ value, onChange, ...rateProps }: Props) {
  const { t } = useTranslation('calculator');
  const kindOptions = TAX_KINDS.map(kind => ({
    value: kind,
    label: t(`tax.kinds.${kind}`),
    hint: t(`tax.hints.${kind}`),
  }));
  return (
    <Stack>
      <NumberField
        {...rateProps}
        label={t('tax.rate')}
        rule={RULES.share}
        placeholder="0"
        value={value.pct === '0' ? null : value.pct}
        onChange={pct => onChange({ ...value, pct: pct ?? '0' })}
      />
      <SelectField
        label={t('tax.kind')}
        options={kindOptions}
        value={value.kind}
        onChange={kind => onChange({ ...value, kind })}
      />
    </Stack>
  );
}
