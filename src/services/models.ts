import type { ComponentType } from 'react';
import type { OpenedFile } from '@/domain/files';
import type { Bounds } from '@/domain/mesh/mesh';

export interface IncomingFiles {
  /**
   * Calls `listener` for each file that is shared into the app or dropped onto it, including the
   * one that launched it. Returns an unsubscribe function.
   */
  subscribe(listener: (openFile: () => Promise<OpenedFile>) => void): () => void;
}

export interface SceneOptions {
  bounds: Bounds;
  colors: { background: string; grid: string; model: string };
  /** Magnification on top of the user's pinch or wheel. At 1 the model fits the canvas. */
  zoom: number;
  /** Each change returns the camera to its initial position. */
  resetCount: number;
}

export interface ModelCanvasProps {
  /** Triangle positions as in `Mesh.positions`. Remount the canvas to change them. */
  buffers: readonly Float32Array[];
  options: SceneOptions;
  /** Called if the device cannot render. */
  onError(): void;
}

export interface ModelServices {
  incomingFiles: IncomingFiles;
  /** May suspend while its code loads. */
  ModelCanvas: ComponentType<ModelCanvasProps>;
}
