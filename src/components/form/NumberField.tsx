import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { readNumber, type NumberRule } from '@/domain/numbers/typedNumber';
import { useFormat } from '@/hooks/useFormat';
import { ParsedField, type ParsedProps } from './ParsedField';

export interface NumberFieldProps extends ParsedProps {
  /** One of `RULES`. It also picks the unit that is shown. */
  rule: NumberRule;
}

export function NumberField({ rule, ...field }: NumberFieldProps) {
  const { t } = useTranslation();
  const { decimalMark } = useServices().locale;
  const format = useFormat();
  const units = {
    g: t('units.g'),
    ml: t('units.ml'),
    pcs: t('units.pcs'),
    money: format.currency,
    percent: '%',
    minutes: undefined,
    plain: undefined,
  };
  return (
    <ParsedField
      inputMode={rule.places === 0 ? 'numeric' : 'decimal'}
      suffix={units[rule.measure]}
      {...field}
      parseText={text => readNumber(text, decimalMark, rule)}
      formatValue={format.typed}
      maxText={format.number(rule.max)}
    />
  );
}
