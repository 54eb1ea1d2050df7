import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  /** Shown on a tinted tile; `start` takes anything else, such as a swatch. */
  icon?: LucideIcon;
  tone?: Tone;
  start?: ReactNode;
  /** A pressable row with nothing here shows a chevron; pass null for none. */
  end?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  maxSubtitleLines = 3,
  icon,
  tone = 'accent',
  start,
  end,
  onPress,
  ...rest
}: Props) {
  const { tint } = usePalette().tones[tone];
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, { backgroundColor: tint }]}>
          <Icon icon={icon} tone={tone} />
        </View>
      )}
      {start}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="quiet" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {end === undefined && onPress ? <Icon icon={ChevronRight} /> : end}
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  tile: {
    width: 38,
    height: 38,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
