import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { Sheet, Stack } from '@/components/common';
import { formatLabelCode, type LabelTarget } from '@/domain/codes/labels';

export function LabelSheet({ target, onClose }: { target: LabelTarget; onClose(): void }) {
  const { t } = useTranslation('scanner');
  return (
    <Sheet title={t('label.title')} onClose={onClose}>
      <Stack align="center">
        <QRCode value={formatLabelCode(target)} size={220} quietZone={24} />
      </Stack>
    </Sheet>
  );
}
