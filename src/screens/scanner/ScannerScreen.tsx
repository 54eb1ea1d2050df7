import { useNavigation } from '@react-navigation/native';
import { Nfc } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, Text } from '@/components/common';
import { AttachProgress } from '@/components/scanner/AttachProgress';
import { AttachSheet } from '@/components/scanner/AttachSheet';
import { CameraPermissionGate } from '@/components/scanner/CameraPermissionGate';
import { MarkingCard } from '@/components/scanner/MarkingCard';
import { useScanHandler } from '@/components/scanner/useScanHandler';
import { Viewfinder } from '@/components/scanner/Viewfinder';
import { useServices } from '@/contexts/appContext';
import type { LabelTarget } from '@/domain/codes/labels';
import { useOpenRoutes } from '@/navigation/openRoutes';
import type { ScreenProps } from '@/navigation/types';

function getAttachTarget({ params }: ScreenProps<'Scanner'>['route']): LabelTarget | null {
  if (params?.itemId) {
    return { kind: 'item', id: params.itemId };
  }
  return params?.orderId ? { kind: 'order', id: params.orderId } : null;
}

export default function ScannerScreen({ route }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation(['scanner', 'common']);
  const navigation = useNavigation();
  const { camera } = useServices();
  const canReadTags = useOpenRoutes().includes('SpoolTag');
  const attachTarget = getAttachTarget(route);
  const { outcome, handleScan } = useScanHandler(attachTarget);
  const [sheetKind, setSheetKind] = useState<LabelTarget['kind'] | null>(null);

  function handleFrame(text: string) {
    if (sheetKind === null && navigation.isFocused()) {
      handleScan(text);
    }
  }

  if (!camera) {
    return null;
  }
  return (
    <Screen>
      <CameraPermissionGate camera={camera}>
        {attachTarget !== null && <AttachProgress target={attachTarget} />}
        <Viewfinder camera={camera} onScan={handleFrame} />
        {outcome === null && (
          <Text tone="quiet" align="center">
            {t(attachTarget ? 'hint.attach' : 'hint.any')}
          </Text>
        )}
        {outcome?.type === 'error' && <Banner tone="danger" message={outcome.message} />}
        {outcome?.type === 'attached' && (
          <Banner tone="good" message={t('markings.attached', { serial: outcome.code.serial })} />
        )}
        {outcome?.type === 'marking' && <MarkingCard code={outcome.code} onAttach={setSheetKind} />}
        {outcome?.type === 'marking' && sheetKind !== null && (
          <AttachSheet code={outcome.code} kind={sheetKind} onClose={() => setSheetKind(null)} />
        )}
        {attachTarget !== null && (
          <Button variant="primary" label={t('common:done')} onPress={navigation.goBack} />
        )}
      </CameraPermissionGate>
      {attachTarget === null && canReadTags && (
        <Button
          variant="plain"
          icon={Nfc}
          label={t('readTag')}
          onPress={() => navigation.navigate('SpoolTag')}
        />
      )}
    </Screen>
  );
}
