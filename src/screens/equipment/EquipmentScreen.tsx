import { Plus, Printer } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { AddMachineSheet } from '@/components/equipment/AddMachineSheet';
import { MachineCard } from '@/components/equipment/MachineCard';
import {
  filterMachines,
  listMachines,
  MACHINE_GROUPS,
  type MachineFilter,
} from '@/domain/equipment/machines';
import { listRunningPrintJobs } from '@/domain/orders/printJobs';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecords } from '@/hooks/useRecords';

const FILTERS: readonly MachineFilter[] = ['all', ...MACHINE_GROUPS, 'archived'];

export default function EquipmentScreen() {
  const { t } = useTranslation('equipment');
  const now = useCurrentTime();
  const machines = useRecords(records => listMachines(records), []);
  const runningJobs = useRecords(records => listRunningPrintJobs(records, now), [now]);
  const [selectedFilter, setSelectedFilter] = useState<MachineFilter>('all');
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const isFiltered = query !== '' || selectedFilter !== 'all';
  const addAction = { label: t('addMachine'), icon: Plus, onPress: () => setIsAdding(true) };

  function resetFilters() {
    setSelectedFilter('all');
    setQuery('');
  }

  function isFilterVisible(filter: MachineFilter): boolean {
    const hasMachines = filterMachines(machines, filter, '').length > 0;
    return hasMachines || filter === 'all' || filter === selectedFilter;
  }

  const toolbar = (
    <>
      <Stack row gap="sm">
        <SearchField label={t('list.search')} value={query} onChange={setQuery} />
        <IconButton variant="primary" {...addAction} />
      </Stack>
      <ChipRow label={t('type')}>
        {FILTERS.filter(isFilterVisible).map(filter => (
          <Chip
            key={filter}
            role="radio"
            label={t(`groups.${filter}`)}
            selected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
    </>
  );

  const emptyState = isFiltered ? (
    <NoMatches hint={t('list.noMatchMessage')} onReset={resetFilters} />
  ) : (
    <EmptyState
      icon={Printer}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <>
      <ListScreen
        toolbar={machines.length > 0 ? toolbar : null}
        items={filterMachines(machines, selectedFilter, query)}
        keyOf={machine => machine.id}
        renderItem={machine => (
          <MachineCard
            machine={machine}
            isPrinting={runningJobs.some(printJob => printJob.machineId === machine.id)}
            now={now}
          />
        )}
        empty={emptyState}
      />
      {isAdding && (
        <AddMachineSheet
          groups={MACHINE_GROUPS}
          initialGroup={MACHINE_GROUPS.find(group => group === selectedFilter)}
          onAdded={resetFilters}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
