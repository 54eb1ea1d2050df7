import { FileWarning, FolderOpen, ScanSearch, type LucideIcon } from 'lucide-react-native';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Progress, Screen } from '@/components/common';
import {
  closeModelFile,
  retainModelFile,
  useModelFileState,
  type LoadedFile,
} from '@/contexts/modelFile';
import { usePickModelFile } from '@/hooks/usePickModelFile';
import { errorText } from '@/i18n/errorText';
import { space } from '@/theme';

interface Props {
  emptyState: { icon: LucideIcon; title: string; message: string };
  /** Offered after a failed read. */
  onEnterManually?(): void;
  children(file: LoadedFile): ReactNode;
}

/** Renders `children` once a file is loaded, and the empty, reading and failed states before. */
export function ModelFileGate({ emptyState, onEnterManually, children }: Props) {
  const { t } = useTranslation(['slicer', 'common']);
  const state = useModelFileState();
  const pickModelFile = usePickModelFile();
  useEffect(() => retainModelFile(), []);

  if (state.status === 'loaded') {
    return <Fragment key={state.loadId}>{children(state)}</Fragment>;
  }
  return (
    <Screen>
      {state.status === 'empty' && (
        <EmptyState
          {...emptyState}
          action={{ label: t('chooseFile'), icon: FolderOpen, onPress: pickModelFile }}
        />
      )}
      {state.status === 'reading' && (
        <EmptyState icon={ScanSearch} title={t('reading.title')} message={t('reading.message')}>
          <View style={styles.progress}>
            <Progress label={t('reading.title')} share={state.progress} />
          </View>
          <Button label={t('common:cancel')} onPress={closeModelFile} />
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon={FileWarning}
          title={t('errors.title')}
          message={errorText(state.error, t('errors.notOpened'))}
        >
          {onEnterManually && (
            <Button variant="primary" label={t('enterManually')} onPress={onEnterManually} />
          )}
          <Button
            variant={onEnterManually ? 'plain' : 'primary'}
            label={t('chooseAnother')}
            onPress={pickModelFile}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 280, marginBottom: space.md },
});
