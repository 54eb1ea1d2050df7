import { Square, SquareCheck } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Icon, Stack, Text, Touchable } from '../common';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** A switch acts at once; a checkbox is one of a set. */
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
}

/** The whole row is the control, so that it is easy to hit. */
export function Toggle({ label, hint, value, onChange, role = 'switch', disabled }: Props) {
  const { accent, onAccent, raised, fieldBorder, tones } = usePalette();
  const track = value
    ? { backgroundColor: accent, borderColor: accent }
    : { backgroundColor: raised, borderColor: fieldBorder };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <Icon icon={value ? SquareCheck : Square} tone={value ? 'accent' : 'quiet'} size={24} />
      )}
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? onAccent : tones.quiet.ink }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radius.pill, borderWidth: 1 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill },
});
