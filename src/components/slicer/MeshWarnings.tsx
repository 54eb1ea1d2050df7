import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { hasImplausibleSize, type Mesh } from '@/domain/mesh/mesh';

export function MeshWarnings({ meshes }: { meshes: readonly Mesh[] }) {
  const { t } = useTranslation('slicer');
  return (
    <>
      {meshes.some(mesh => mesh.isOpen) && <Banner tone="warning" message={t('mesh.open')} />}
      {hasImplausibleSize(meshes) && <Banner tone="warning" message={t('mesh.tiny')} />}
    </>
  );
}
