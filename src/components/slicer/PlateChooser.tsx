import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/common';
import { updateLoadedFile, type LoadedFile } from '@/contexts/modelFile';

/** Selects the loaded file's plate, which the preview and the viewer share. */
export function PlateChooser({ file }: { file: LoadedFile }) {
  const { t } = useTranslation('slicer');
  const { plates } = file.content;
  if (plates.length < 2) {
    return null;
  }
  return (
    <ChipRow label={t('plates.label')}>
      <Chip
        role="radio"
        label={t('plates.all')}
        selected={file.plateIndex === null}
        onPress={() => updateLoadedFile({ plateIndex: null })}
      />
      {plates.map((plate, index) => (
        <Chip
          key={index}
          role="radio"
          label={t('plates.one', { number: plate.number })}
          selected={file.plateIndex === index}
          onPress={() => updateLoadedFile({ plateIndex: index })}
        />
      ))}
    </ChipRow>
  );
}
