import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** For the one figure that a card is about. */
  large?: boolean;
  tone?: Tone;
  testID?: string;
}

/** The most characters that fit a card on a 360-point screen in the `figure` variant. */
const MAX_FIGURE_LENGTH = 14;

function getValueVariant(value: string, large: boolean) {
  if (!large) {
    return 'heading';
  }
  return value.length > MAX_FIGURE_LENGTH ? 'title' : 'figure';
}

/** A label above its figure. In a wrapping row, stats share the width. */
export function Stat({ label, value, large = false, tone, testID }: Props) {
  return (
    <View style={styles.stat}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Text variant={getValueVariant(value, large)} tone={tone} testID={testID}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
