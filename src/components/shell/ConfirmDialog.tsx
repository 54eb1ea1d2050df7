import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useOverlays } from '@/contexts/overlays';
import { space, usePalette } from '@/theme';
import { Button, Card, Stack, Text } from '../common';
import { DialogContainer } from './DialogContainer';

export function ConfirmDialog() {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const question = useOverlays(overlays => overlays.question);
  const isHidden = useOverlays(overlays => overlays.isHidden);
  if (!question || isHidden) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <DialogContainer title={title} onRequestClose={() => answer(false)}>
      <View style={[styles.stage, { backgroundColor: scrim }]}>
        <Card style={styles.dialog}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? (
            <ScrollView>
              <Text tone="quiet">{message}</Text>
            </ScrollView>
          ) : null}
          <Stack row wrap gap="sm">
            <Button grow label={cancelLabel ?? t('cancel')} onPress={() => answer(false)} />
            <Button
              grow
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </Stack>
        </Card>
      </View>
    </DialogContainer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '85%', gap: space.lg },
});
