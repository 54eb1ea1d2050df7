import { useTranslation } from 'react-i18next';
import { confirm } from '@/contexts/overlays';
import type { LabelTarget } from '@/domain/codes/labels';
import type { MarkingCode } from '@/domain/codes/markingCode';
import { detachMarking } from '@/domain/codes/markings';
import { useCommit } from '@/hooks/useCommit';

/** Returns a function that detaches `code` from its item or order after a confirmation. */
export function useDetachMarking() {
  const { t } = useTranslation('scanner');
  const commit = useCommit();
  return async (code: MarkingCode, kind: LabelTarget['kind']) => {
    const isConfirmed = await confirm({
      title: t('markings.detachTitle', { serial: code.serial }),
      message: t('markings.detachMessage'),
      confirmLabel: t('markings.detach'),
      destructive: true,
    });
    if (isConfirmed) {
      await commit(detachMarking(code, kind));
    }
  };
}
