import { Archive, Plus, Shapes } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModelCard } from '@/components/catalog/ModelCard';
import { ModelMenu } from '@/components/catalog/ModelMenu';
import { ModelSheet } from '@/components/catalog/ModelSheet';
import { ToStockSheet } from '@/components/catalog/ToStockSheet';
import {
  Chip,
  EmptyState,
  IconButton,
  ListScreen,
  NoMatches,
  SearchField,
  Stack,
} from '@/components/common';
import type { Model } from '@/domain/catalog/jobs';
import { byName, foldText, wordMatcher } from '@/domain/search';
import { useRecords } from '@/hooks/useRecords';

type OpenSheet = { type: 'form'; model?: Model } | { type: 'menu' | 'toStock'; model: Model };

export default function CatalogScreen() {
  const { t } = useTranslation(['catalog', 'stock']);
  const allModels = useRecords(records => [...records.all('model')].sort(byName), []);
  const [query, setQuery] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const matchesQuery = wordMatcher(query);
  const models = allModels.filter(
    model => model.archived === isArchived && matchesQuery(foldText(model.name)),
  );
  const isFiltered = query !== '' || isArchived;
  const showsArchivedChip = isArchived || allModels.some(model => model.archived);
  const closeSheet = () => setSheet(null);
  const addModel = () => setSheet({ type: 'form' });

  function clearFilters() {
    setQuery('');
    setIsArchived(false);
  }

  return (
    <>
      <ListScreen
        toolbar={
          <>
            <Stack row gap="sm">
              <SearchField label={t('search')} value={query} onChange={setQuery} />
              <IconButton variant="primary" icon={Plus} label={t('add')} onPress={addModel} />
            </Stack>
            {showsArchivedChip && (
              <Stack row>
                <Chip
                  icon={Archive}
                  label={t('stock:badges.archived')}
                  selected={isArchived}
                  onPress={() => setIsArchived(!isArchived)}
                />
              </Stack>
            )}
          </>
        }
        items={models}
        keyOf={model => model.id}
        renderItem={model => (
          <ModelCard
            model={model}
            onMoveToStock={() => setSheet({ type: 'toStock', model })}
            onOpenMenu={() => setSheet({ type: 'menu', model })}
          />
        )}
        empty={
          isFiltered ? (
            <NoMatches hint={t('noMatch')} onReset={clearFilters} />
          ) : (
            <EmptyState
              icon={Shapes}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ icon: Plus, label: t('empty.action'), onPress: addModel }}
            />
          )
        }
      />
      {sheet?.type === 'form' && <ModelSheet model={sheet.model} onClose={closeSheet} />}
      {sheet?.type === 'toStock' && <ToStockSheet model={sheet.model} onClose={closeSheet} />}
      {sheet?.type === 'menu' && (
        <ModelMenu
          model={sheet.model}
          onEdit={() => setSheet({ type: 'form', model: sheet.model })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
