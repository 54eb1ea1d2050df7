import { Printer } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Sheet, Stack, Text } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { buildLabelHtml } from '@/domain/codes/labelHtml';
import { formatLabelCode, type LabelTarget } from '@/domain/codes/labels';
import { radius, space } from '@/theme';
import { useTargetText } from './useTargetText';

const QR_SIZE = 184;

export function LabelSheet({ target, onClose }: { target: LabelTarget; onClose(): void }) {
  const { t } = useTranslation('scanner');
  const { pdf } = useServices();
  const text = useTargetText(target);
  if (!text) {
    return null;
  }
  const content = { ...text, code: formatLabelCode(target) };
  const printLabel = () =>
    pdf.shareHtml({ fileName: t('label.title'), html: buildLabelHtml(content) });

  return (
    <Sheet
      title={t('label.title')}
      onClose={onClose}
      footer={
        <Button variant="primary" icon={Printer} label={t('label.print')} onPress={printLabel} />
      }
    >
      <View accessible role="img" aria-label={t('label.image', text)} style={styles.quietZone}>
        <QRCode value={content.code} size={QR_SIZE} />
      </View>
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {text.title}
        </Text>
        {text.subtitle !== '' && (
          <Text tone="quiet" align="center">
            {text.subtitle}
          </Text>
        )}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Readers need a white margin in both themes.
  quietZone: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: 'white',
  },
});
