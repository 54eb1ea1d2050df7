import { useEffect, useId } from 'react';
import { create } from 'zustand';
import { showLimit, useOverlays } from '@/contexts/overlays';
import { UpgradeSheet } from '../plans/UpgradeSheet';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastView } from './ToastView';

const useLayers = create<{ ids: string[]; limitAt?: string }>(() => ({ ids: [] }));

// The upgrade sheet adds a layer of its own, so it stays where it was opened.
useOverlays.subscribe(({ limit }, before) => {
  if (limit && !before.limit) {
    useLayers.setState(({ ids }) => ({ limitAt: ids.at(-1) }));
  }
});

/**
 * The app has one layer and each open sheet has another. Only the front one
 * draws, because a native modal hides whatever lies outside it.
 */
export function OverlayLayer() {
  const id = useId();
  const inFront = useLayers(({ ids }) => ids.at(-1) === id);
  const holdsLimit = useLayers(({ limitAt }) => limitAt === id);
  const toast = useOverlays(overlays => overlays.toast);
  const limit = useOverlays(overlays => overlays.limit);

  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter(other => other !== id) }));
  }, [id]);

  return (
    <>
      {holdsLimit && limit && <UpgradeSheet limit={limit} onClose={() => showLimit(null)} />}
      {inFront && toast && <ToastView toast={toast} />}
      {inFront && <ConfirmDialog />}
    </>
  );
}
