import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelTarget } from '@/domain/codes/labels';
import type { MarkingCode } from '@/domain/codes/markingCode';
import { attachMarking } from '@/domain/codes/markings';
import { resolveScan } from '@/domain/codes/resolveScan';
import { Refusal } from '@/domain/refusal';
import { useReplica } from '@/hooks/useReplica';
import { errorText } from '@/i18n/errorText';
import { useOpenTarget } from './useOpenTarget';

/** The camera reports a code in every frame. It counts again after this long out of view. */
const RESCAN_INTERVAL_MS = 2000;

type ScanOutcome =
  { type: 'marking' | 'attached'; code: MarkingCode } | { type: 'error'; message: string };

/** If `attachTarget` is set, marking codes are attached to it and labels are refused. */
export function useScanHandler(attachTarget: LabelTarget | null) {
  const { t } = useTranslation();
  const replica = useReplica();
  const openTarget = useOpenTarget();
  const lastSeenTimes = useRef(new Map<string, number>());
  const [outcome, setOutcome] = useState<ScanOutcome | null>(null);

  async function processScan(text: string): Promise<ScanOutcome | null> {
    const scan = resolveScan(replica.records, replica.access, text);
    if (attachTarget) {
      if (scan.type !== 'marking') {
        throw new Refusal('scanner:errors.notMarking');
      }
      await replica.commit(attachMarking(scan.code, attachTarget));
      return { type: 'attached', code: scan.code };
    }
    if (scan.type === 'marking') {
      return scan;
    }
    openTarget(scan.target);
    return null;
  }

  async function handleScan(text: string) {
    const now = Date.now();
    const lastSeenTime = lastSeenTimes.current.get(text) ?? -Infinity;
    lastSeenTimes.current.set(text, now);
    if (now - lastSeenTime < RESCAN_INTERVAL_MS) {
      return;
    }
    try {
      setOutcome(await processScan(text));
    } catch (error) {
      setOutcome({ type: 'error', message: errorText(error, t('errors.notSaved')) });
    }
  }

  return { outcome, handleScan };
}
