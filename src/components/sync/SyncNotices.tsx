import { useNavigation } from '@react-navigation/native';
import { Hash } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useReplica } from '@/hooks/useReplica';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { drop, NOTICE_TABLE, type SyncNotice } from '@/store/replicaState';
import { Button, ListRow, RowGroup, Section } from '../common';
import { MAX_LISTED_ROWS, OmittedCount } from './OmittedCount';
import { RefusedChangeCard } from './RefusedChangeCard';

export function SyncNotices({ notices }: { notices: readonly SyncNotice[] }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const replica = useReplica();
  const canOpenOrder = useOpenRoutes().includes('Order');
  const newestFirst = [...notices].sort((a, b) => b.at - a.at);
  const refusals = newestFirst.filter(notice => notice.type === 'refused');
  const renumberings = newestFirst.filter(notice => notice.type === 'renumbered');

  function dismissNotices(dismissed: readonly SyncNotice[]) {
    return replica.transact(() => dismissed.map(({ id }) => drop(NOTICE_TABLE, id)));
  }

  function renderDismissAll(dismissed: readonly SyncNotice[]) {
    return (
      <Button
        variant="plain"
        label={t('refused.dismissAll')}
        onPress={() => dismissNotices(dismissed)}
      />
    );
  }

  return (
    <>
      {refusals.length > 0 && (
        <Section
          title={t('refused.title')}
          action={refusals.length > 1 ? renderDismissAll(refusals) : null}
        >
          {refusals.slice(0, MAX_LISTED_ROWS).map(notice => (
            <RefusedChangeCard
              key={notice.id}
              notice={notice}
              onDismiss={() => dismissNotices([notice])}
            />
          ))}
          <OmittedCount totalCount={refusals.length} />
        </Section>
      )}
      {renumberings.length > 0 && (
        <Section title={t('renumbered.title')} action={renderDismissAll(renumberings)}>
          <RowGroup>
            {renumberings.slice(0, MAX_LISTED_ROWS).map(({ id, orderId, proposed, given }) => (
              <ListRow
                key={id}
                icon={Hash}
                tone="info"
                title={t('renumbered.change', { proposed, given })}
                subtitle={t('renumbered.reason')}
                onPress={
                  canOpenOrder ? () => navigation.navigate('Order', { id: orderId }) : undefined
                }
              />
            ))}
          </RowGroup>
          <OmittedCount totalCount={renumberings.length} />
        </Section>
      )}
    </>
  );
}
