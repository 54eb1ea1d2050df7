import { useNavigation } from '@react-navigation/native';
import { Layers } from 'lucide-react-native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, Screen, Stack } from '@/components/common';
import { KeyboardClearance } from '@/components/common/KeyboardClearance';
import type { LoadedFile } from '@/contexts/modelFile';
import { selectPlate } from '@/domain/slicer/plates';
import { listMeshes } from '@/domain/slicer/slicerFile';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePickModelFile } from '@/hooks/usePickModelFile';
import { space, useIsWide, usePalette } from '@/theme';
import { ModelDetails } from './ModelDetails';
import { ModelViewport } from './ModelViewport';

export function ModelViewer({ file }: { file: LoadedFile }) {
  const { t } = useTranslation(['viewer', 'slicer']);
  const { card, border } = usePalette();
  const navigation = useNavigation();
  const pickModelFile = usePickModelFile();
  const isWide = useIsWide();
  const bottomInset = useBottomInset();
  const { content, plateIndex } = file;
  const summary = useMemo(() => selectPlate(content.plates, plateIndex), [content, plateIndex]);
  const meshes = useMemo(() => listMeshes(summary), [summary]);

  function handleSend() {
    navigation.navigate('SlicerImport', undefined, { pop: true, merge: true });
  }

  if (meshes.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={Layers}
          title={t('sliced.title')}
          message={t('sliced.message')}
          action={{ label: t('send'), onPress: handleSend }}
        >
          <Button variant="plain" label={t('slicer:chooseAnother')} onPress={pickModelFile} />
        </EmptyState>
      </Screen>
    );
  }
  // The viewport stays outside the ScrollView, which would intercept its drag gestures.
  return (
    <KeyboardClearance>
      <Stack row={isWide} grow gap="none" align="stretch">
        <ModelViewport key={plateIndex} meshes={meshes} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[
            isWide ? styles.sidePanel : styles.bottomPanel,
            { backgroundColor: card, borderColor: border },
          ]}
          contentContainerStyle={[styles.details, { paddingBottom: space.lg + bottomInset }]}
        >
          <ModelDetails file={file} summary={summary} onSend={handleSend} />
        </ScrollView>
      </Stack>
    </KeyboardClearance>
  );
}

const styles = StyleSheet.create({
  sidePanel: { flexGrow: 0, width: 360, borderLeftWidth: 1 },
  bottomPanel: { flexGrow: 0, borderTopWidth: 1 },
  details: { padding: space.lg, paddingTop: space.md, gap: space.md },
});
