import { createContext, type ReactNode } from 'react';
import { create } from 'zustand';
import type { Limit } from '@/domain/access/plans';

export interface Toast {
  message: string;
  tone?: 'good' | 'danger' | 'info' | 'warning';
  action?: { label: string; onPress(): void };
}

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer(yes: boolean): void }) | null;
  /** The plan limit that was just run into. */
  limit: Limit | null;
  /** True while a locked page has focus: sheets, dialogs and header buttons are not drawn. */
  isHidden: boolean;
}

/** What floats above the screen or sheet in front. */
export const useOverlays = create<Overlays>(() => ({
  toast: null,
  question: null,
  limit: null,
  isHidden: false,
}));

/** The element that draws them, for each sheet to mount inside its modal. */
export const OverlayLayerContext = createContext<ReactNode>(null);

export function showToast(toast: Toast | null): void {
  useOverlays.setState({ toast });
}

/** The upgrade offer opens over the form, so that what was typed stays. */
export function showLimit(limit: Limit | null): void {
  useOverlays.setState({ limit });
}

export function setOverlaysHidden(isHidden: boolean): void {
  useOverlays.setState({ isHidden });
}

export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise(resolve => {
    const answer = (yes: boolean) => {
      useOverlays.setState({ question: null });
      resolve(yes);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
