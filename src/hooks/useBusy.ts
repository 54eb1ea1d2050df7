import { useRef, useState } from 'react';
import { showToast } from '@/contexts/overlays';
import { errorText } from '@/i18n/errorText';

/** Runs `work` once at a time, so a double tap acts once, and shows its failure. */
export function useBusy(work: () => unknown): [busy: boolean, run: () => Promise<void>] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run() {
    if (running.current) {
      return;
    }
    running.current = true;
    try {
      const result = work();
      setBusy(result instanceof Promise);
      await result;
    } catch (error) {
      showToast({ tone: 'danger', message: errorText(error) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return [busy, run];
}
