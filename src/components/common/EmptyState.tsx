import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The next step. Further ones go in as children. */
  action?: ButtonProps;
}

/** For a page with nothing to show, whether it is empty or could not load. */
export function EmptyState({ icon, title, message, action, children }: PropsWithChildren<Props>) {
  const { raised } = usePalette();
  return (
    <Stack align="center" justify="center" style={styles.state}>
      <View style={[styles.disc, { backgroundColor: raised }]}>
        <Icon icon={icon} size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text tone="quiet" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="primary" {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: {
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 360, marginBottom: space.xs },
});
