import { Calculator, FolderOpen } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FigureRow, IconButton, Stack, Stat, Text } from '@/components/common';
import { InfillField } from '@/components/slicer/InfillField';
import { MeshWarnings } from '@/components/slicer/MeshWarnings';
import { PlateChooser } from '@/components/slicer/PlateChooser';
import type { LoadedFile } from '@/contexts/modelFile';
import { getSize, mergeBounds, sumVolumeMm3 } from '@/domain/mesh/mesh';
import { sumIfKnown } from '@/domain/numbers/exact';
import { calculateQuantity, type QuantityOptions } from '@/domain/slicer/quantity';
import { listMeshes, type PrintSummary } from '@/domain/slicer/slicerFile';
import { CM3_PER_MM3, DEFAULT_DIAMETER_MM } from '@/domain/slicer/units';
import { useFormat } from '@/hooks/useFormat';
import { usePickModelFile } from '@/hooks/usePickModelFile';

/** The type whose density `calculateQuantity` uses for a mesh that names no material. */
const DEFAULT_MATERIAL_TYPE = 'PLA';

interface Props {
  file: LoadedFile;
  /** The selected plate, or the total of all plates. */
  summary: PrintSummary;
  onSend(): void;
}

export function ModelDetails({ file, summary, onSend }: Props) {
  const { t } = useTranslation(['viewer', 'slicer', 'common']);
  const format = useFormat();
  const pickModelFile = usePickModelFile();
  const [isInfillInvalid, setIsInfillInvalid] = useState(false);

  const meshes = listMeshes(summary);
  const [x, y, z] = getSize(mergeBounds(meshes)).map(length => format.number(length, 1));
  const volumeMm3 = sumVolumeMm3(meshes);
  const volumeCm3 = volumeMm3 * CM3_PER_MM3;
  const volumeText =
    volumeCm3 < 1
      ? t('mm3', { value: format.number(volumeMm3) })
      : t('cm3', { value: format.number(volumeCm3) });
  // Bounds across several plates would include the gaps between them.
  const isSinglePlate = file.plateIndex !== null || file.content.plates.length === 1;
  const options: QuantityOptions = {
    tech: 'fdm',
    infillPct: file.infillPct === null || isInfillInvalid ? null : Number(file.infillPct),
    assumedDiameterMm: DEFAULT_DIAMETER_MM,
  };
  const grams = sumIfKnown(
    summary.filaments.map(filament => calculateQuantity(filament, options).qty),
  );
  const types = new Set(summary.filaments.map(filament => filament.type ?? DEFAULT_MATERIAL_TYPE));

  return (
    <>
      <Stack row>
        <Text variant="heading" numberOfLines={2} grow>
          {file.name}
        </Text>
        <IconButton
          variant="raised"
          icon={FolderOpen}
          label={t('slicer:chooseAnother')}
          onPress={pickModelFile}
        />
      </Stack>
      <PlateChooser file={file} />
      <Stack gap="sm">
        {isSinglePlate && (
          <FigureRow label={t('size')} value={t('sizeValue', { x, y, z })} testID="model-size" />
        )}
        <FigureRow label={t('volume')} value={volumeText} testID="model-volume" />
      </Stack>
      <MeshWarnings meshes={meshes} />
      <Stack row gap="xl" align="flex-start">
        <InfillField value={file.infillPct} onInvalidChange={setIsInfillInvalid} />
        <Stack gap="none" grow>
          <Stat
            maxVariant="title"
            label={t('slicer:estimatedQuantity.g')}
            value={grams === null ? t('common:unknown') : format.quantity(grams, 'g')}
            testID="model-weight"
          />
          <Text variant="small" tone="quiet">
            {t('weightBasis', { types: Array.from(types).join(', ') })}
          </Text>
        </Stack>
      </Stack>
      <Button
        variant="primary"
        icon={Calculator}
        label={t('send')}
        disabled={grams === null}
        onPress={onSend}
      />
    </>
  );
}
