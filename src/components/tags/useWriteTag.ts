import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '@/contexts/overlays';
import type { SpoolData, TagFormat } from '@/domain/tags/spoolData';
import { buildSpoolName } from '@/domain/tags/stockMapping';
import { linkTag } from '@/domain/tags/tagLinks';
import { writeTag, type TagReading } from '@/domain/tags/tagOperations';
import { useCommit } from '@/hooks/useCommit';
import type { TagSession } from './useTagSession';

/** Returns a function that writes a tag and links it to `itemId`. */
export function useWriteTag(session: TagSession, itemId: string) {
  const { t } = useTranslation('tags');
  const commit = useCommit();

  function confirmOverwrite({ content }: TagReading): Promise<boolean> {
    const name = content ? buildSpoolName(content.spool) : '';
    return confirm({
      title: t('overwrite.title'),
      message: name === '' ? t('overwrite.otherData') : t('overwrite.spool', { name }),
      confirmLabel: t('overwrite.confirm'),
      destructive: true,
    });
  }

  // The iOS reader sheet covers the app, so the confirmation comes between two sessions.
  return async function writeSpool(
    format: TagFormat,
    spool: SpoolData,
    confirmedUid: string | null = null,
  ): Promise<void> {
    const request = { format, spool, confirmedUid, timestamp: Date.now() };
    const result = await session.runOperation(connection => writeTag(connection, request));
    if (!result) {
      return;
    }
    if (result.status === 'needsConfirmation') {
      if (await confirmOverwrite(result.reading)) {
        await writeSpool(format, spool, result.reading.uid);
      }
      return;
    }
    if (await commit(linkTag(result.uid, itemId))) {
      showToast({ message: t('write.done') });
    }
  };
}
