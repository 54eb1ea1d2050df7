import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../common';
import { FieldFrame, useFieldBox, type FrameProps } from './FieldFrame';

interface Props extends FrameProps {
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  start?: ReactNode;
  onPress(): void;
}

/** Looks like a field, and opens a sheet to choose its value in. */
export function PickerButton({ text, placeholder, icon, start, onPress, ...frame }: Props) {
  const { t } = useTranslation();
  const box = useFieldBox(frame.error, false);
  const value = text ?? placeholder;
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={t('select.labelled', { label: frame.label, value })}
        onPress={onPress}
        style={box}
      >
        {start}
        <Text grow numberOfLines={1} tone={text === undefined ? 'quiet' : undefined}>
          {value}
        </Text>
        <Icon icon={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}
