import { create } from 'zustand';
import type { OpenedFile } from '@/domain/files';
import type { ProgressListener } from '@/domain/formats/progress';
import { DEFAULT_INFILL_PCT } from '@/domain/mesh/estimate';
import type { Decimal } from '@/domain/numbers/exact';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import type { SlicerFile } from '@/domain/slicer/slicerFile';

const YIELD_INTERVAL_MS = 80;

export interface LoadedFile {
  status: 'loaded';
  /** Differs for each load, also of the same file. */
  loadId: number;
  name: string;
  content: SlicerFile;
  /** Null selects all plates. */
  plateIndex: number | null;
  infillPct: Decimal | null;
}

type ModelFileState =
  | { status: 'empty' }
  | { status: 'reading'; progress: number | undefined }
  | { status: 'failed'; error: unknown }
  | LoadedFile;

/** The one file that the import preview and the 3D viewer share. */
export const useModelFileState = create<ModelFileState>(() => ({ status: 'empty' }));

let activeRead = new AbortController();
let loadCount = 0;
let retainCount = 0;

function setState(state: ModelFileState): void {
  useModelFileState.setState(state, true);
}

/** Yields to the event loop periodically, so that progress renders and Cancel can be pressed. */
function createProgressListener(signal: AbortSignal): ProgressListener {
  let lastYieldMs = Date.now();
  return async progress => {
    if (signal.aborted) {
      throw new Error('The read was aborted');
    }
    if (Date.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      setState({ status: 'reading', progress });
      await new Promise(resolve => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
  };
}

async function readState(
  openFile: () => Promise<OpenedFile>,
  signal: AbortSignal,
): Promise<ModelFileState> {
  try {
    const file = await openFile();
    const content = await readSlicerFile(file, createProgressListener(signal));
    const infillPct = String(content.infillPct ?? DEFAULT_INFILL_PCT);
    loadCount += 1;
    return {
      status: 'loaded',
      loadId: loadCount,
      name: file.name,
      content,
      plateIndex: null,
      infillPct,
    };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Replaces the current file. Never rejects: an error becomes the `failed` state. */
export async function loadModelFile(openFile: () => Promise<OpenedFile>): Promise<void> {
  activeRead.abort();
  activeRead = new AbortController();
  const { signal } = activeRead;
  setState({ status: 'reading', progress: undefined });
  const state = await readState(openFile, signal);
  if (!signal.aborted) {
    setState(state);
  }
}

/** Also cancels a read in progress. */
export function closeModelFile(): void {
  activeRead.abort();
  setState({ status: 'empty' });
}

export function updateLoadedFile(
  fields: Partial<Pick<LoadedFile, 'plateIndex' | 'infillPct'>>,
): void {
  const state = useModelFileState.getState();
  if (state.status === 'loaded') {
    setState({ ...state, ...fields });
  }
}

/** Returns a release function. The last release closes the file, which frees its geometry. */
export function retainModelFile(): () => void {
  retainCount += 1;
  return () => {
    retainCount -= 1;
    if (retainCount === 0) {
      closeModelFile();
    }
  };
}
