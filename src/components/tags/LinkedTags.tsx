import { Link, Nfc, Unlink } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup, Section } from '@/components/common';
import { confirm, showToast } from '@/contexts/overlays';
import { findTaggedItem, linkTag, listTagUids, unlinkTag } from '@/domain/tags/tagLinks';
import { readTag } from '@/domain/tags/tagOperations';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import type { TagSession } from './useTagSession';

/** "04aabb" becomes "04:AA:BB". */
function formatUid(uid: string): string {
  return uid.toUpperCase().replace(/(..)(?!$)/g, '$1:');
}

export function LinkedTags({ itemId, session }: { itemId: string; session: TagSession }) {
  const { t } = useTranslation(['tags', 'common']);
  const replica = useReplica();
  const commit = useCommit();
  const uids = useRecords(records => listTagUids(records, itemId), [itemId]);

  async function confirmLink(uid: string): Promise<boolean> {
    const linkedItem = findTaggedItem(replica.records, uid);
    if (!linkedItem || linkedItem.id === itemId) {
      return true;
    }
    return confirm({
      title: t('links.moveTitle'),
      message: t('links.moveMessage', { name: linkedItem.name }),
      confirmLabel: t('links.move'),
    });
  }

  async function handleLink() {
    const reading = await session.runOperation(readTag);
    if (!reading || !(await confirmLink(reading.uid))) {
      return;
    }
    if (await commit(linkTag(reading.uid, itemId))) {
      showToast({ message: t('links.linked') });
    }
  }

  async function handleUnlink(uid: string) {
    if (await commit(unlinkTag(uid))) {
      const undoAction = { label: t('common:undo'), onPress: () => commit(linkTag(uid, itemId)) };
      showToast({ message: t('links.unlinked'), action: undoAction });
    }
  }

  return (
    <Section title={t('links.title')}>
      <RowGroup>
        <ListRow
          icon={Link}
          title={t('links.add')}
          subtitle={t('links.addHint')}
          onPress={handleLink}
        />
        {uids.map(uid => (
          <ListRow
            key={uid}
            icon={Nfc}
            tone="quiet"
            title={formatUid(uid)}
            end={
              <IconButton
                icon={Unlink}
                label={t('links.unlink', { uid: formatUid(uid) })}
                onPress={() => handleUnlink(uid)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
