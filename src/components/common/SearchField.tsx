import { Search, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { radius, size, space, usePalette } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

interface Props {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  onChange(text: string): void;
}

/** Takes the free width of a row. */
export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const { card, fieldBorder, text, tones } = usePalette();
  const [focused, setFocused] = useState(false);
  const look = { backgroundColor: card, borderColor: focused ? tones.accent.ink : fieldBorder };
  return (
    <Stack row grow gap="sm" style={[styles.box, look]}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tones.quiet.ink}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        style={[styles.input, { color: text }]}
      />
      {value !== '' && (
        <IconButton keepsKeyboard icon={X} label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: space.md, borderRadius: radius.pill, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
