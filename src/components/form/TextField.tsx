import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { name, note } from '@/domain/records/field';
import { size, space, usePalette } from '@/theme';
import { Text } from '../common';
import { FieldFrame, useFieldBox, type FrameProps } from './FieldFrame';

export interface TextFieldProps extends FrameProps, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange(text: string): void;
  /** A unit, shown after the text. */
  suffix?: string;
  /** A control inside the field, after the text. */
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  grow,
  suffix,
  end,
  onChange,
  ...input
}: TextFieldProps) {
  const { text, tones } = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(error, focused);
  return (
    <FieldFrame label={label} hint={hint} error={error} grow={grow}>
      <View style={box}>
        <TextInput
          aria-label={label}
          maxLength={(input.multiline ? note : name).maxLength ?? undefined}
          placeholderTextColor={tones.quiet.ink}
          // iOS number pads have no return key. This hint adds a Done button above them.
          enterKeyHint={input.multiline ? undefined : 'done'}
          {...input}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: text }]}
        />
        {suffix ? (
          <Text variant="label" tone="quiet">
            {suffix}
          </Text>
        ) : null}
        {end ? <View style={styles.end}>{end}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Below 16 points, Safari zooms the page when a field takes focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    padding: 0,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  end: { marginRight: -space.sm },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
