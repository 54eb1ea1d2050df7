import { useServices } from '@/contexts/appContext';
import { RULES } from '@/domain/numbers/rules';
import { readDuration } from '@/domain/numbers/typedDuration';
import { useFormat } from '@/hooks/useFormat';
import { ParsedField, type ParsedProps } from './ParsedField';

/** The value is in seconds. */
export function DurationField(field: ParsedProps) {
  const { decimalMark } = useServices().locale;
  const format = useFormat();
  return (
    <ParsedField
      keyboardType="numbers-and-punctuation"
      {...field}
      parseText={text => readDuration(text, decimalMark)}
      formatValue={format.duration}
      maxText={format.duration(RULES.seconds.max)}
    />
  );
}
