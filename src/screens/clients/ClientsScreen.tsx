import { useNavigation } from '@react-navigation/native';
import { Archive, BookUser, Plus, Users } from 'lucide-react-native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientRow } from '@/components/clients/ClientRow';
import { ClientSheet } from '@/components/clients/ClientSheet';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  ListScreen,
  NoMatches,
  SearchField,
  Stack,
} from '@/components/common';
import {
  listCategories,
  listClients,
  filterClients,
  type ClientFilter,
} from '@/domain/clients/directory';
import { useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';

const DEFAULT_FILTER: ClientFilter = { query: '', category: null, archived: false };

export default function ClientsScreen() {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const canImport = useOpenRoutes().includes('ContactImport');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [isAdding, setIsAdding] = useState(false);
  const clients = useRecords(records => listClients(records), []);
  const matchingClients = useMemo(() => filterClients(clients, filter), [clients, filter]);
  const categories = useMemo(
    () => listCategories(clients.filter(client => !client.archived)),
    [clients],
  );
  const showsArchivedChip = filter.archived || clients.some(client => client.archived);
  const isFiltered = filter.query !== '' || filter.category !== null || filter.archived;
  const addAction = { label: t('add'), icon: Plus, onPress: () => setIsAdding(true) };
  const importAction = {
    label: t('import.title'),
    icon: BookUser,
    onPress: () => navigation.navigate('ContactImport'),
  };
  const resetFilter = () => setFilter(DEFAULT_FILTER);
  const openClient = (id: string) => navigation.navigate('Client', { id });

  function renderChip(label: string, { category, archived }: Omit<ClientFilter, 'query'>) {
    return (
      <Chip
        key={category}
        role="radio"
        label={label}
        icon={archived ? Archive : undefined}
        selected={filter.category === category && filter.archived === archived}
        onPress={() => setFilter({ ...filter, category, archived })}
      />
    );
  }

  const toolbar = (
    <>
      <Stack row gap="sm">
        <SearchField
          label={t('list.search')}
          value={filter.query}
          onChange={query => setFilter({ ...filter, query })}
        />
        {canImport && <IconButton variant="raised" {...importAction} />}
        <IconButton variant="primary" {...addAction} />
      </Stack>
      {(categories.length > 0 || showsArchivedChip) && (
        <ChipRow label={t('form.categories')}>
          {renderChip(t('list.all'), { category: null, archived: false })}
          {categories.map(category => renderChip(category, { category, archived: false }))}
          {showsArchivedChip && renderChip(t('list.archived'), { category: null, archived: true })}
        </ChipRow>
      )}
    </>
  );

  const emptyState = isFiltered ? (
    <NoMatches hint={t('list.noMatchMessage')} onReset={resetFilter} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={addAction}
    >
      {canImport && <Button variant="plain" {...importAction} />}
    </EmptyState>
  );

  return (
    <>
      <ListScreen
        toolbar={clients.length > 0 ? toolbar : null}
        items={matchingClients}
        keyOf={client => client.id}
        renderItem={client => (
          <Card flush>
            <ClientRow client={client} onPress={() => openClient(client.id)} />
          </Card>
        )}
        empty={emptyState}
      />
      {isAdding && <ClientSheet onSaved={openClient} onClose={() => setIsAdding(false)} />}
    </>
  );
}
