import { useTranslation } from 'react-i18next';
import { stampTime } from '@/domain/records/stamp';
import { useFormat } from '@/hooks/useFormat';
import { useReplica } from '@/hooks/useReplica';
import { describeChange } from '@/i18n/changeText';
import type { OutboxEntry } from '@/store/replicaState';
import { Card, ListRow, RowGroup, Section, Text } from '../common';
import { MAX_LISTED_ROWS, OmittedCount } from './OmittedCount';

export function WaitingChanges({ entries }: { entries: readonly OutboxEntry[] }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { records } = useReplica();

  function renderEntry({ id, changes, bulk }: OutboxEntry) {
    const [firstChange] = changes;
    if (bulk || !firstChange) {
      return <ListRow key={id} title={t('change.bulk', { count: changes.length })} />;
    }
    const { title, recordName } = describeChange({ records, format }, firstChange);
    const time = (
      <Text variant="small" tone="quiet">
        {format.date(stampTime(firstChange.stamp), 'dateTime')}
      </Text>
    );
    return <ListRow key={id} title={title} subtitle={recordName} end={time} />;
  }

  return (
    <Section title={t('waiting.title')}>
      {entries.length === 0 ? (
        <Card>
          <Text tone="quiet">{t('waiting.empty')}</Text>
        </Card>
      ) : (
        <RowGroup>{entries.slice(0, MAX_LISTED_ROWS).map(renderEntry)}</RowGroup>
      )}
      <OmittedCount totalCount={entries.length} />
    </Section>
  );
}
