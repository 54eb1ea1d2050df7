import { StyleSheet } from 'react-native';
import { FigureRow, Stack, Text } from '@/components/common';
import { radius, space, usePalette, type Tone } from '@/theme';

export interface ResultRow {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

interface Props {
  title?: string;
  rows: readonly ResultRow[];
  note?: string;
}

/** Read-only figures inside a sheet. Renders nothing without `rows` and `note`. */
export function ResultBox({ title, rows, note }: Props) {
  const { page } = usePalette();
  if (rows.length === 0 && !note) {
    return null;
  }
  return (
    <Stack gap="sm" style={[styles.box, { backgroundColor: page }]}>
      {title ? (
        <Text variant="caps" tone="quiet">
          {title}
        </Text>
      ) : null}
      {rows.map((row, index) => (
        <FigureRow key={index} {...row} />
      ))}
      {note ? (
        <Text variant="small" tone="quiet">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.control },
});
