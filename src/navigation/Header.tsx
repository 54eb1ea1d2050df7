import { ArrowLeft } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Stack, Text } from '@/components/common';
import { useOverlays } from '@/contexts/overlays';
import { size, space, usePalette } from '@/theme';

interface Props {
  title: string | undefined;
  onBack?(): void;
}

/** Renders `children` at the trailing edge. */
export function Header({ title, onBack, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { card, border } = usePalette();
  const { top } = useSafeAreaInsets();
  const isHidden = useOverlays(overlays => overlays.isHidden);
  return (
    <View style={[styles.header, { backgroundColor: card, borderColor: border, paddingTop: top }]}>
      <Stack row gap="xs" style={[styles.bar, onBack && styles.withBack]}>
        {onBack && <IconButton icon={ArrowLeft} label={t('back')} onPress={onBack} />}
        <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={1} grow>
          {title}
        </Text>
        {!isHidden && children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { minHeight: size.bar, paddingLeft: space.lg, paddingRight: space.sm },
  withBack: { paddingLeft: space.xs },
});
