import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Two to four choices side by side. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { raised, tones } = usePalette();
  const chosenLook = { backgroundColor: tones.accent.tint, borderColor: tones.accent.ink };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: raised }]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && chosenLook]}
          >
            <Text
              variant="label"
              tone={chosen ? 'accent' : 'quiet'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: {
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { fontWeight: '600' },
});
