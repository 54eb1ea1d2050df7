import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, size, space, usePalette } from '@/theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { info: Info, good: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
}

/** A notice in the flow of a page, with the next step beside it. */
export function Banner({ message, tone = 'info', action }: Props) {
  const { tint } = usePalette().tones[tone];
  return (
    <Stack
      row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon icon={ICONS[tone]} tone={tone} />
      <Text variant="label" grow style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="strong" tone={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: size.field, paddingHorizontal: space.md, borderRadius: radius.control },
  message: { paddingVertical: space.md },
  action: { maxWidth: '35%' },
});
