import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { parseMinutes } from '@/domain/numbers/typedDuration';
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

  function parseText(text: string) {
    if (rule.measure === 'minutes') {
      return parseMinutes(text, decimalMark);
    }
    return readNumber(text, decimalMark, rule);
  }

  return (
    <ParsedField
      inputMode={rule.places === 0 ? 'numeric' : 'decimal'}
      suffix={units[rule.measure]}
      {...field}
      parseText={parseText}
      formatValue={format.typed}
      maxText={format.number(rule.max)}
    />
  );
}
