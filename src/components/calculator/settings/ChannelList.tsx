import { Plus, Store } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/components/common';
import { byName } from '@/domain/search';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';
import { describeFees } from '../feeText';
import { ChannelSheet, type EditedChannel } from './ChannelSheet';

export function ChannelList() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const channels = useRecords(records => [...records.all('channel')].sort(byName), []);
  const [editedChannel, setEditedChannel] = useState<EditedChannel | null>(null);

  return (
    <Section title={t('channels.title')}>
      <RowGroup>
        {channels.map(channel => (
          <ListRow
            key={channel.id}
            icon={Store}
            title={channel.name}
            subtitle={joinDetails(describeFees(channel.fees, format)) || t('fees.noFees')}
            onPress={() => setEditedChannel(channel)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="quiet"
          title={t('channels.add')}
          subtitle={channels.length === 0 ? t('channels.hint') : undefined}
          end={null}
          onPress={() => setEditedChannel({})}
        />
      </RowGroup>
      {editedChannel ? (
        <ChannelSheet channel={editedChannel} onClose={() => setEditedChannel(null)} />
      ) : null}
    </Section>
  );
}
