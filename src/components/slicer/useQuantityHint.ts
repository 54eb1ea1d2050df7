import { useTranslation } from 'react-i18next';
import type { ImportLine } from '@/domain/slicer/importPreview';
import { MM_PER_METER } from '@/domain/slicer/units';
import { useFormat } from '@/hooks/useFormat';

/** Explains a quantity that was derived. Returns null for one that was stated or typed. */
export function useQuantityHint({ source, isEdited }: ImportLine): string | null {
  const { t } = useTranslation('slicer');
  const format = useFormat();
  if (isEdited) {
    return null;
  }
  switch (source.kind) {
    case 'length':
      return t('source.length', {
        meters: format.number(source.lengthMm / MM_PER_METER, 3),
        diameter: format.number(source.diameterMm),
        density: format.number(source.density),
      });
    case 'volume':
      return t('source.volume', {
        volume: format.number(source.volumeCm3),
        density: format.number(source.density),
      });
    case 'mesh':
      return t('source.mesh', { density: format.number(source.density) });
    case 'solidMesh':
      return t('source.solidMesh');
    default:
      return null;
  }
}
