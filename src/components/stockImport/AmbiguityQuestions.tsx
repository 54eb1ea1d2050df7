import { useTranslation } from 'react-i18next';
import type { DecimalMark } from '@/domain/numbers/typedNumber';
import type { DateOrder } from '@/domain/stockImport/cellDates';
import type { ImportOptions, ParsedSpools } from '@/domain/stockImport/parseSpools';
import { Card, Text } from '../common';
import { SelectField } from '../form';

interface Props {
  parsed: ParsedSpools;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

export function AmbiguityQuestions({ parsed, options, onChange }: Props) {
  const { t } = useTranslation('stockImport');
  return (
    <>
      {parsed.ambiguousNumber && (
        <Card tone={options.decimalMark ? undefined : 'warning'}>
          <Text>{t('ambiguity.number', { ...parsed.ambiguousNumber })}</Text>
          <SelectField<DecimalMark>
            label={t('ambiguity.decimalMark')}
            options={[
              { value: '.', label: t('ambiguity.point') },
              { value: ',', label: t('ambiguity.comma') },
            ]}
            value={options.decimalMark ?? null}
            onChange={decimalMark => onChange({ ...options, decimalMark })}
          />
        </Card>
      )}
      {parsed.ambiguousDate && (
        <Card tone={options.dateOrder ? undefined : 'warning'}>
          <Text>{t('ambiguity.date', { ...parsed.ambiguousDate })}</Text>
          <SelectField<DateOrder>
            label={t('ambiguity.dateOrder')}
            options={[
              { value: 'dayFirst', label: t('ambiguity.dayFirst') },
              { value: 'monthFirst', label: t('ambiguity.monthFirst') },
            ]}
            value={options.dateOrder ?? null}
            onChange={dateOrder => onChange({ ...options, dateOrder })}
          />
        </Card>
      )}
    </>
  );
}
