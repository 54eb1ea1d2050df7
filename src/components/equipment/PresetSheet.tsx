import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Chip,
  ChipRow,
  ListRow,
  SearchField,
  Sheet,
  Stack,
  Text,
} from '@/components/common';
import {
  createBlankMachine,
  type MachineDraft,
  type MachineGroup,
} from '@/domain/equipment/machines';
import { presetNamed, PRESETS } from '@/domain/equipment/presets';
import { foldText, wordMatcher } from '@/domain/search';
import { space } from '@/theme';
import { useMachineSubtitle } from './useMachineSubtitle';

interface Props {
  title: string;
  groups: readonly MachineGroup[];
  initialGroup?: MachineGroup;
  suggested?: string;
  onPick(machine: MachineDraft): void;
  onClose(): void;
}

export function PresetSheet({ title, groups, initialGroup, suggested, onPick, onClose }: Props) {
  const { t } = useTranslation('equipment');
  const formatSubtitle = useMachineSubtitle();
  const suggestedPreset = suggested ? presetNamed(suggested, groups) : undefined;
  const [group, setGroup] = useState(suggestedPreset?.group ?? initialGroup ?? groups[0] ?? 'fdm');
  const [query, setQuery] = useState('');
  const trimmedQuery = query.trim();
  const hasQueryWords = wordMatcher(trimmedQuery);
  const visiblePresets = PRESETS.filter(preset =>
    trimmedQuery
      ? groups.includes(preset.group) && hasQueryWords(foldText(preset.machine.name))
      : preset.group === group,
  ).sort((a, b) => Number(b === suggestedPreset) - Number(a === suggestedPreset));

  return (
    <Sheet
      flush
      title={title}
      onClose={onClose}
      toolbar={
        <Stack grow gap="xs">
          <Stack row>
            <SearchField label={t('presets.search')} value={query} onChange={setQuery} />
          </Stack>
          {groups.length > 1 && (
            <ChipRow label={t('type')}>
              {groups.map(option => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`groups.${option}`)}
                  selected={option === group}
                  onPress={() => setGroup(option)}
                />
              ))}
            </ChipRow>
          )}
        </Stack>
      }
      footer={
        <Button
          label={t('presets.other')}
          onPress={() => onPick(createBlankMachine(group, trimmedQuery || suggested))}
        />
      }
    >
      {visiblePresets.map(preset => (
        <ListRow
          key={preset.machine.name}
          title={preset.machine.name}
          subtitle={formatSubtitle(preset.machine)}
          end={
            preset === suggestedPreset ? (
              <Badge tone="accent" label={t('presets.inFile')} />
            ) : undefined
          }
          onPress={() => onPick(preset.machine)}
        />
      ))}
      {visiblePresets.length === 0 && (
        <Text tone="quiet" style={styles.emptyMessage}>
          {t('presets.noMatch')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ emptyMessage: { padding: space.lg } });
