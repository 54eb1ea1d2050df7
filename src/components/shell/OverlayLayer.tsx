import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { showLimit, useOverlays } from '@/contexts/overlays';
import { UpgradeSheet } from '../plans/UpgradeSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

interface LayerState {
  /** In mount order. */
  layers: { id: string; isDetached: boolean }[];
  limitLayerId?: string;
}

const useLayers = create<LayerState>(() => ({ layers: [] }));

function getFrontLayerId({ layers }: LayerState): string | undefined {
  return layers.filter(layer => !layer.isDetached).at(-1)?.id;
}

// The upgrade sheet adds a layer of its own, so it stays where it was opened.
useOverlays.subscribe(({ limit }, previousState) => {
  if (limit && !previousState.limit) {
    useLayers.setState(state => ({ limitLayerId: getFrontLayerId(state) }));
  }
});

/**
 * The app has one layer and each open sheet has another. Only the front one
 * draws, because a native modal hides whatever lies outside it.
 */
export function OverlayLayer() {
  const id = useId();
  const isFront = useLayers(state => getFrontLayerId(state) === id);
  const isLimitLayer = useLayers(state => state.limitLayerId === id);
  const toast = useOverlays(overlays => overlays.toast);
  const limit = useOverlays(overlays => overlays.limit);
  // Android dismisses a mounted modal while its screen is covered, such as after a deep link.
  const isDetached = !useIsFocused() && Platform.OS === 'android';

  useEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: [...layers, { id, isDetached: false }] }));
    return () => {
      useLayers.setState(({ layers }) => ({ layers: layers.filter(layer => layer.id !== id) }));
    };
  }, [id]);

  useEffect(() => {
    useLayers.setState(({ layers }) => ({
      layers: layers.map(layer => (layer.id === id ? { id, isDetached } : layer)),
    }));
  }, [id, isDetached]);

  return (
    <>
      {isLimitLayer && limit && <UpgradeSheet limit={limit} onClose={() => showLimit(null)} />}
      {isFront && toast && <ToastView toast={toast} />}
      {isFront && <ConfirmDialog />}
    </>
  );
}
