import { useNavigation } from '@react-navigation/native';
import { Nfc as NfcIcon, SmartphoneNfc } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, EmptyState, Screen, Stack, Text } from '@/components/common';
import { TAG_FORMATS } from '@/domain/tags/spoolData';
import { findTaggedItem, linkTag } from '@/domain/tags/tagLinks';
import { readTag, type TagReading } from '@/domain/tags/tagOperations';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';
import { errorText } from '@/i18n/errorText';
import type { Nfc } from '@/services/hardware';
import { SessionFooter } from './SessionFooter';
import { TagContentCard } from './TagContentCard';
import { UnlinkedTagActions } from './UnlinkedTagActions';
import { useTagSession } from './useTagSession';

/** Opens the material of a linked tag, and offers to receive or link any other tag. */
export function TagReader({ nfc }: { nfc: Nfc }) {
  const { t } = useTranslation('tags');
  const navigation = useNavigation();
  const replica = useReplica();
  const commit = useCommit();
  const session = useTagSession(nfc);
  const [unlinkedTag, setUnlinkedTag] = useState<TagReading | null>(null);

  async function handleRead() {
    setUnlinkedTag(null);
    const reading = await session.runOperation(readTag);
    const item = reading ? findTaggedItem(replica.records, reading.uid) : undefined;
    if (item) {
      navigation.navigate('Item', { id: item.id });
    } else {
      setUnlinkedTag(reading);
    }
  }

  async function linkAndOpenItem(uid: string, itemId: string) {
    if (await commit(linkTag(uid, itemId))) {
      setUnlinkedTag(null);
      navigation.navigate('Item', { id: itemId });
    }
  }

  const footer = (
    <SessionFooter session={session}>
      <Button
        variant={unlinkedTag ? 'secondary' : 'primary'}
        icon={NfcIcon}
        label={t(unlinkedTag ? 'read.another' : 'read.start')}
        onPress={handleRead}
      />
    </SessionFooter>
  );
  if (!unlinkedTag) {
    return (
      <Screen footer={footer}>
        <EmptyState icon={SmartphoneNfc} title={t('read.title')} message={t('read.message')}>
          <Stack row wrap gap="sm" justify="center">
            {TAG_FORMATS.map(format => (
              <Badge key={format} label={t(`formats.${format}.name`)} />
            ))}
          </Stack>
          <Text variant="small" tone="quiet" align="center">
            {t('read.writeHint')}
          </Text>
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen footer={footer}>
      {unlinkedTag.content === null ? (
        <Banner tone="warning" message={errorText(unlinkedTag.error)} />
      ) : (
        <TagContentCard content={unlinkedTag.content} />
      )}
      <UnlinkedTagActions
        spool={unlinkedTag.content?.spool ?? null}
        onSelect={itemId => linkAndOpenItem(unlinkedTag.uid, itemId)}
      />
    </Screen>
  );
}
