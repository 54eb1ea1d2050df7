import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { Figure } from './Figure';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** For the one figure that a card is about. */
  large?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A label above its figure. In a wrapping row, stats share the width. */
export function Stat({ label, value, large, tone, testID }: Props) {
  return (
    <View style={styles.stat}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Figure value={value} maxVariant={large ? 'figure' : 'heading'} tone={tone} testID={testID} />
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
