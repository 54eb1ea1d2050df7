import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Camera, CameraPreviewProps } from '@/services/hardware';

interface CameraState {
  isGranted: boolean;
  /** Set while the scanner's preview is active. */
  emitScan: ((text: string) => void) | null;
}

export const cameraState = createStore<CameraState>(() => ({ isGranted: true, emitScan: null }));

function BlankPreview({ isActive, onScan }: CameraPreviewProps) {
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    cameraState.setState({ emitScan: onScan });
    return () => cameraState.setState({ emitScan: null });
  }, [isActive, onScan]);
  return null;
}

export const cameraStandIn: Camera = {
  hasPermission: () => cameraState.getState().isGranted,
  requestPermission: async () => cameraState.getState().isGranted,
  openSettings: async () => cameraState.setState({ isGranted: true }),
  hasTorch: () => true,
  Preview: BlankPreview,
};
