import { ChevronDown } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrameProps } from './FieldFrame';
import { OptionSheet, type Choice } from './OptionSheet';
import { PickerButton } from './PickerButton';

export function SelectField<Value>({
  options,
  value,
  onChange,
  add,
  placeholder,
  ...frame
}: FrameProps & Choice<Value> & { placeholder?: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <PickerButton
        {...frame}
        text={chosen?.label}
        start={chosen?.start}
        placeholder={placeholder ?? t('select.choose')}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={frame.label}
          options={options}
          value={value}
          onChange={onChange}
          add={add}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
