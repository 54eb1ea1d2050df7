import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { hasAmount, listMeshes, type PrintSummary } from '@/domain/slicer/slicerFile';

/** Says which values the file lacks. It stays while they are typed, so that the form does not shift. */
export function MissingValuesBanner({ summary }: { summary: PrintSummary }) {
  const { t } = useTranslation('slicer');
  if (listMeshes(summary).length > 0) {
    return <Banner message={t('missing.meshTime')} />;
  }
  const hasTime = summary.seconds !== null;
  const hasWeight = summary.filaments.length > 0 && summary.filaments.every(hasAmount);
  if (hasTime && hasWeight) {
    return null;
  }
  if (!hasTime && !hasWeight) {
    return <Banner tone="warning" message={t('errors.unreadable')} />;
  }
  return <Banner tone="warning" message={t(hasTime ? 'missing.weight' : 'missing.time')} />;
}
