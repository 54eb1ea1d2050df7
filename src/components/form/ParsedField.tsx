import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/numbers/exact';
import type { Reading } from '@/domain/numbers/typedNumber';
import { TextField, type TextFieldProps } from './TextField';
import { useValidityReport } from './useValidityReport';

export interface ParsedProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: Decimal | null;
  /** Called on each keystroke that leaves readable text; a blank gives null. */
  onChange(value: Decimal | null): void;
  /** Told whether the field shows text that `value` does not stand for. */
  onFaulty?(isInvalid: boolean): void;
  /** Ignores changes of `value` from the moment of focus, not only from the first keystroke. */
  keepsTextOnFocus?: boolean;
}

interface Props extends ParsedProps {
  parseText(text: string): Reading;
  formatValue(value: Decimal): string;
  maxText: string;
}

/** Holds the typed text until blur, so that a change of `value` cannot replace it. */
export function ParsedField({
  value,
  onChange,
  onFaulty,
  keepsTextOnFocus,
  parseText,
  formatValue,
  maxText,
  error,
  ...field
}: Props) {
  const { t } = useTranslation();
  const [localText, setLocalText] = useState<string | null>(null);
  const valueText = value === null ? '' : formatValue(value);
  const parseResult = localText === null ? null : parseText(localText);
  const parseError = parseResult && 'fault' in parseResult ? parseResult.fault : null;
  const isInvalid = parseError !== null;
  useValidityReport(isInvalid, onFaulty);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      value={localText ?? valueText}
      error={parseError ? t(`fields.${parseError}`, { max: maxText }) : error}
      onChange={text => {
        setLocalText(text);
        const result = parseText(text);
        if ('value' in result) {
          onChange(result.value);
        }
      }}
      onFocus={event => {
        if (keepsTextOnFocus) {
          setLocalText(localText ?? valueText);
        }
        field.onFocus?.(event);
      }}
      onBlur={event => {
        if (!isInvalid) {
          setLocalText(null);
        }
        field.onBlur?.(event);
      }}
    />
  );
}
