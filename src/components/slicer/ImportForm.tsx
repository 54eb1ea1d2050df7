import { Check } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '@/components/common';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import type { LoadedFile } from '@/contexts/modelFile';
import { confirmImport } from '@/domain/slicer/confirmImport';
import { isDiameterAssumed } from '@/domain/slicer/quantity';
import { listMeshes } from '@/domain/slicer/slicerFile';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';
import { useOpenTab } from '@/navigation/useOpenTab';
import { DiameterCard } from './DiameterCard';
import { FileSummaryCard } from './FileSummaryCard';
import { MaterialCard } from './MaterialCard';
import { MeshCard } from './MeshCard';
import { MeshWarnings } from './MeshWarnings';
import { MissingValuesBanner } from './MissingValuesBanner';
import { PlateChooser } from './PlateChooser';
import { PrinterCard } from './PrinterCard';
import { useImportForm } from './useImportForm';

export function ImportForm({ file, draftId }: { file: LoadedFile; draftId: string | undefined }) {
  const { t } = useTranslation(['slicer', 'common']);
  const replica = useReplica();
  const commit = useCommit();
  const openTab = useOpenTab();
  const { summary, preview, ...form } = useImportForm(file, draftId);
  const [invalidFieldCount, setInvalidFieldCount] = useState(0);
  const markSaved = useDiscardGuard(form.hasTypedValues);
  const meshes = listMeshes(summary);
  const isMesh = meshes.length > 0;

  function handleInvalidChange(isInvalid: boolean) {
    setInvalidFieldCount(count => count + (isInvalid ? 1 : -1));
  }

  async function handleConfirm() {
    // The draft may have been deleted on another device in the meantime.
    const targetId = replica.records.get('draft', draftId)?.id ?? replica.newId();
    if (await commit(confirmImport(targetId, file.name, preview))) {
      markSaved();
      openTab('Calculator', { draftId: targetId });
    }
  }

  const confirmButton = (
    <Button
      variant="primary"
      icon={Check}
      label={t('common:confirm')}
      disabled={invalidFieldCount > 0}
      onPress={handleConfirm}
    />
  );
  return (
    <Screen footer={confirmButton}>
      <FileSummaryCard
        fileName={file.name}
        thumbnailUri={summary.thumbnailUri}
        isMesh={isMesh}
        preview={preview}
      />
      <PlateChooser file={file} />
      {isMesh && (
        <>
          <MeshWarnings meshes={meshes} />
          <MeshCard
            tech={preview.tech}
            infillPct={file.infillPct}
            onTechChange={form.setTech}
            onInvalidChange={handleInvalidChange}
          />
        </>
      )}
      <MissingValuesBanner summary={summary} />
      <PrinterCard
        key={file.plateIndex}
        preview={preview}
        printerName={file.content.printerName}
        onPrinterChange={form.setPrinterId}
        onSecondsChange={form.setSeconds}
        onInvalidChange={handleInvalidChange}
      />
      {preview.lines.map(line => (
        <MaterialCard
          key={`${file.plateIndex}/${preview.tech}/${line.filament.slot}`}
          line={line}
          tech={preview.tech}
          showSlot={preview.lines.length > 1}
          onItemChange={itemId => form.setItemId(line.filament.slot, itemId)}
          onQuantityChange={qty => form.setQuantity(line.filament.slot, qty)}
          onInvalidChange={handleInvalidChange}
        />
      ))}
      {summary.filaments.some(isDiameterAssumed) && <DiameterCard />}
      {preview.newMatches.size > 0 && (
        <Text variant="small" tone="quiet" align="center">
          {t('matchesRemembered')}
        </Text>
      )}
    </Screen>
  );
}
