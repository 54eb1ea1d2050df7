import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from './Figure';
import { Text } from './Text';

type Props = ComponentProps<typeof Figure> & { label: string };

/** A label above its figure. In a wrapping row, stats share the width. */
export function Stat({ label, ...figureProps }: Props) {
  return (
    <View style={styles.stat}>
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      <Figure maxVariant="heading" {...figureProps} />
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
