import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/common';
import type { Plate } from '@/domain/slicer/slicerFile';

interface Props {
  plates: readonly Plate[];
  /** Null selects all plates. */
  plateIndex: number | null;
  onChange(plateIndex: number | null): void;
}

export function PlateChooser({ plates, plateIndex, onChange }: Props) {
  const { t } = useTranslation('slicer');
  if (plates.length < 2) {
    return null;
  }
  return (
    <ChipRow label={t('plates.label')}>
      <Chip
        role="radio"
        label={t('plates.all')}
        selected={plateIndex === null}
        onPress={() => onChange(null)}
      />
      {plates.map((plate, index) => (
        <Chip
          key={index}
          role="radio"
          label={t('plates.one', { number: plate.number })}
          selected={plateIndex === index}
          onPress={() => onChange(index)}
        />
      ))}
    </ChipRow>
  );
}
