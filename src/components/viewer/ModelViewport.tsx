import { Maximize, Minus, MonitorX, Plus } from 'lucide-react-native';
import { Suspense, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, Loading, Stack } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { mergeBounds, type Mesh } from '@/domain/mesh/mesh';
import { radius, space, usePalette } from '@/theme';

const ZOOM = { factor: 1.4, minLevel: -2, maxLevel: 6 };

/** Draws `meshes`, with buttons as an alternative to pinching. Remount it to change `meshes`. */
export function ModelViewport({ meshes }: { meshes: readonly Mesh[] }) {
  const { t } = useTranslation('viewer');
  const { ModelCanvas } = useServices();
  const { page, card, border, fieldBorder, accent } = usePalette();
  const [zoomLevel, setZoomLevel] = useState(0);
  const [resetCount, setResetCount] = useState(0);
  const [hasError, setHasError] = useState(false);

  const buffers = useMemo(() => meshes.map(mesh => mesh.positions), [meshes]);
  const options = useMemo(
    () => ({
      bounds: mergeBounds(meshes),
      colors: { background: page, grid: fieldBorder, model: accent },
      zoom: ZOOM.factor ** zoomLevel,
      resetCount,
    }),
    [meshes, page, fieldBorder, accent, zoomLevel, resetCount],
  );

  function handleReset() {
    setZoomLevel(0);
    setResetCount(resetCount + 1);
  }

  function handleError() {
    setHasError(true);
  }

  if (hasError) {
    return (
      <View style={styles.viewport}>
        <EmptyState
          icon={MonitorX}
          title={t('renderError.title')}
          message={t('renderError.message')}
        />
      </View>
    );
  }
  return (
    <View style={styles.viewport}>
      <View accessible role="img" aria-label={t('canvas')} style={StyleSheet.absoluteFill}>
        <ErrorBoundary fallback={null} onError={handleError}>
          <Suspense fallback={<Loading />}>
            <ModelCanvas buffers={buffers} options={options} onError={handleError} />
          </Suspense>
        </ErrorBoundary>
      </View>
      <Stack
        row
        gap="none"
        style={[styles.controls, { backgroundColor: card, borderColor: border }]}
      >
        <IconButton
          icon={Minus}
          label={t('zoomOut')}
          disabled={zoomLevel <= ZOOM.minLevel}
          onPress={() => setZoomLevel(zoomLevel - 1)}
        />
        <IconButton
          icon={Plus}
          label={t('zoomIn')}
          disabled={zoomLevel >= ZOOM.maxLevel}
          onPress={() => setZoomLevel(zoomLevel + 1)}
        />
        <IconButton icon={Maximize} label={t('resetView')} onPress={handleReset} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, minHeight: 96, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
