import { useNavigation } from '@react-navigation/native';
import { BookUser } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen, NoMatches, SearchField, Stack } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import { importContacts, listImportCandidates, type Contact } from '@/domain/clients/contacts';
import { searchClients } from '@/domain/clients/directory';
import { SYNC_LIMITS } from '@/domain/sync/protocol';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { inChunks } from '@/store/storage/values';
import { ContactRow } from './ContactRow';

export function ContactSelection({ contacts }: { contacts: readonly Contact[] }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const commit = useCommit();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const candidates = useRecords(records => listImportCandidates(records, contacts), [contacts]);
  const visibleCandidates = useMemo(() => searchClients(candidates, query), [candidates, query]);

  const selectableIds = visibleCandidates.filter(({ isClient }) => !isClient).map(({ id }) => id);
  const areAllSelected = selectableIds.length > 0 && selectableIds.every(id => selectedIds.has(id));
  const selectedContacts = candidates.filter(
    ({ id, isClient }) => !isClient && selectedIds.has(id),
  );

  function updateSelection(ids: readonly string[], isSelected: boolean) {
    const nextIds = new Set(selectedIds);
    for (const id of ids) {
      if (isSelected) {
        nextIds.add(id);
      } else {
        nextIds.delete(id);
      }
    }
    setSelectedIds(nextIds);
  }

  async function importSelectedContacts() {
    for (const chunk of inChunks(selectedContacts, SYNC_LIMITS.changesPerPush)) {
      const isSaved = await commit(context => importContacts(context, chunk), { bulk: true });
      if (!isSaved) {
        return;
      }
    }
    showToast({ tone: 'good', message: t('import.done', { count: selectedContacts.length }) });
    navigation.goBack();
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={BookUser}
        title={t('import.emptyTitle')}
        message={t('import.emptyMessage')}
        action={{ label: t('import.backToClients'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <ListScreen
      toolbar={
        <Stack row gap="sm">
          <SearchField label={t('import.search')} value={query} onChange={setQuery} />
          <Button
            variant="plain"
            label={t(areAllSelected ? 'import.selectNone' : 'import.selectAll')}
            disabled={selectableIds.length === 0}
            onPress={() => updateSelection(selectableIds, !areAllSelected)}
          />
        </Stack>
      }
      footer={
        <Button
          variant="primary"
          label={t('import.confirm', { count: selectedContacts.length })}
          disabled={selectedContacts.length === 0}
          onPress={importSelectedContacts}
        />
      }
      items={visibleCandidates}
      keyOf={candidate => candidate.id}
      renderItem={candidate => (
        <ContactRow
          candidate={candidate}
          selected={selectedIds.has(candidate.id)}
          onToggle={() => updateSelection([candidate.id], !selectedIds.has(candidate.id))}
        />
      )}
      empty={<NoMatches hint={t('list.noMatchMessage')} onReset={() => setQuery('')} />}
    />
  );
}
