import { Bookmark, FilePen, Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculationCard } from '@/components/calculator/list/CalculationCard';
import { CalculationMenu } from '@/components/calculator/list/CalculationMenu';
import { NameSheet } from '@/components/calculator/NameSheet';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  ListScreen,
  NoMatches,
  SearchField,
  Stack,
} from '@/components/common';
import type { CalculationKind } from '@/domain/pricing/defaults';
import { copyCalculation } from '@/domain/pricing/drafts';
import { searchCalculations } from '@/domain/pricing/search';
import { update } from '@/domain/records/change';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import type { ScreenProps } from '@/navigation/types';
import { useOpenTab } from '@/navigation/useOpenTab';

type CalculationRow = Row<CalculationKind>;

const CALCULATION_KINDS = ['draft', 'template'] as const;

export default function CalculationsScreen({ route }: ScreenProps<'Calculations'>) {
  const { t } = useTranslation(['calculator', 'common']);
  const { newId } = useReplica();
  const commit = useCommit();
  const openTab = useOpenTab();
  const [kind, setKind] = useState<CalculationKind>(
    route.params?.show === 'templates' ? 'template' : 'draft',
  );
  const [query, setQuery] = useState('');
  const [menuRow, setMenuRow] = useState<CalculationRow | null>(null);
  const [renamedRow, setRenamedRow] = useState<CalculationRow | null>(null);
  const entries = useRecords(records => searchCalculations(records, kind, query), [kind, query]);

  const getTitle = ({ name }: CalculationRow) => (name.trim() === '' ? t('list.untitled') : name);
  const startBlankDraft = () => openTab('Calculator', { fresh: newId() });

  async function openCalculation({ id }: CalculationRow) {
    if (kind === 'draft') {
      openTab('Calculator', { draftId: id });
      return;
    }
    const draftId = newId();
    if (await commit(copyCalculation({ kind, id }, { kind: 'draft', id: draftId }))) {
      openTab('Calculator', { draftId });
    }
  }

  const toolbar = (
    <>
      <Stack row gap="sm">
        <SearchField label={t('list.search')} value={query} onChange={setQuery} />
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('newCalculation')}
          onPress={startBlankDraft}
        />
      </Stack>
      <ChipRow label={t('list.title')}>
        {CALCULATION_KINDS.map(tabKind => (
          <Chip
            key={tabKind}
            role="radio"
            label={t(`list.${tabKind}.tab`)}
            selected={tabKind === kind}
            onPress={() => setKind(tabKind)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState =
    query.trim() === '' ? (
      <EmptyState
        icon={kind === 'draft' ? FilePen : Bookmark}
        title={t(`list.${kind}.emptyTitle`)}
        message={t(`list.${kind}.emptyMessage`)}
        action={{ label: t('list.openCalculator'), onPress: () => openTab('Calculator') }}
      />
    ) : (
      <NoMatches hint={t('list.noMatchMessage')} onReset={() => setQuery('')} />
    );

  return (
    <>
      <ListScreen
        toolbar={toolbar}
        items={entries}
        keyOf={entry => entry.row.id}
        renderItem={entry => (
          <CalculationCard
            entry={entry}
            title={getTitle(entry.row)}
            onOpen={() => openCalculation(entry.row)}
            onOpenMenu={() => setMenuRow(entry.row)}
          />
        )}
        empty={emptyState}
      />
      {menuRow ? (
        <CalculationMenu
          source={{ kind, id: menuRow.id }}
          title={getTitle(menuRow)}
          onRename={() => setRenamedRow(menuRow)}
          onClose={() => setMenuRow(null)}
        />
      ) : null}
      {renamedRow ? (
        <NameSheet
          title={t('list.rename')}
          initialName={renamedRow.name}
          onSave={name => commit(() => [update(kind, renamedRow.id, { name })])}
          onClose={() => setRenamedRow(null)}
        />
      ) : null}
    </>
  );
}
