import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@/domain/numbers/exact';
import type { Reading } from '@/domain/numbers/typedNumber';
import { TextField, type TextFieldProps } from './TextField';

export interface ParsedProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: Decimal | null;
  /** Called on each keystroke that leaves readable text; a blank gives null. */
  onChange(value: Decimal | null): void;
  /** Told whether the field shows text that `value` does not stand for. */
  onFaulty?(faulty: boolean): void;
}

interface Props extends ParsedProps {
  read(text: string): Reading;
  show(value: Decimal): string;
  max: string;
}

/**
 * Keeps what is being typed as text of its own, so that a value arriving from
 * elsewhere never replaces it or moves the cursor.
 */
export function ParsedField({
  value,
  onChange,
  onFaulty,
  read,
  show,
  max,
  error,
  ...field
}: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const reading = typed === null ? null : read(typed);
  const fault = reading && 'fault' in reading ? reading.fault : null;
  const faulty = fault !== null;

  const report = useEffectEvent((state: boolean) => onFaulty?.(state));
  useEffect(() => {
    if (!faulty) {
      return;
    }
    report(true);
    return () => report(false);
  }, [faulty]);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
      value={typed ?? (value === null ? '' : show(value))}
      error={fault ? t(`fields.${fault}`, { max }) : error}
      onChange={text => {
        setTyped(text);
        const next = read(text);
        if ('value' in next) {
          onChange(next.value);
        }
      }}
      onBlur={event => {
        setTyped(faulty ? typed : null);
        field.onBlur?.(event);
      }}
    />
  );
}
