import { X } from 'lucide-react-native';
import { useContext, useId, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayLayerContext, useOverlays } from '@/contexts/overlays';
import { radius, space, useIsWide, usePalette } from '@/theme';
import { IconButton } from './IconButton';
import { KeyboardClearance } from './KeyboardClearance';
import { Stack } from './Stack';
import { Text } from './Text';
import { ParentSheetContext, useCanPresentSheet } from './useCanPresentSheet';

interface Props {
  title: string;
  onClose(): void;
  /** Stays above the content, such as a search field. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
}

/** Open while it is mounted: at the bottom of a phone, centred on a wide window. */
export function Sheet({
  title,
  onClose,
  toolbar,
  footer,
  flush,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { card, border, scrim } = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const overlays = useContext(OverlayLayerContext);
  const isHidden = useOverlays(state => state.isHidden);
  const sheetId = useId();
  const canPresent = useCanPresentSheet(sheetId);
  const sheetStyle = {
    backgroundColor: card,
    borderColor: border,
    paddingBottom: wide ? 0 : insets.bottom,
  };
  return (
    <Modal
      visible={canPresent && !isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ParentSheetContext value={sheetId}>
        <KeyboardClearance>
          <View
            style={[
              styles.stage,
              wide && styles.wideStage,
              { backgroundColor: scrim, paddingTop: insets.top + space.xl },
            ]}
          >
            <View style={[styles.sheet, wide && styles.wideSheet, sheetStyle]}>
              <Stack row style={styles.header}>
                <Text role="heading" aria-level={2} variant="heading" grow numberOfLines={2}>
                  {title}
                </Text>
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </Stack>
              {toolbar ? (
                <Stack row style={styles.toolbar}>
                  {toolbar}
                </Stack>
              ) : null}
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={flush ? styles.flush : styles.content}
              >
                {children}
              </ScrollView>
              {footer ? (
                <Stack gap="sm" style={[styles.footer, { borderColor: border }]}>
                  {footer}
                </Stack>
              ) : null}
            </View>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </KeyboardClearance>
        {overlays}
      </ParentSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  wideSheet: { borderRadius: radius.sheet },
  header: { padding: space.sm, paddingLeft: space.lg },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
  flush: { paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1 },
});
