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
import { blankMachine, type MachineDraft, type MachineGroup } from '@/domain/equipment/machines';
import { presetNamed, PRESETS } from '@/domain/equipment/presets';
import { foldText, wordMatcher } from '@/domain/search';
import { space } from '@/theme';
import { usePowerText } from './usePowerText';

interface Props {
  title: string;
  groups: readonly MachineGroup[];
  firstGroup?: MachineGroup;
  suggested?: string;
  onPick(machine: MachineDraft): void;
  onClose(): void;
}

export function PresetSheet({ title, groups, firstGroup, suggested, onPick, onClose }: Props) {
  const { t } = useTranslation('equipment');
  const powerText = usePowerText();
  const named = suggested ? presetNamed(suggested, groups) : undefined;
  const [group, setGroup] = useState(named?.group ?? firstGroup ?? groups[0] ?? 'fdm');
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const matches = wordMatcher(typed);
  const found = PRESETS.filter(preset =>
    typed
      ? groups.includes(preset.group) && matches(foldText(preset.machine.name))
      : preset.group === group,
  ).sort((a, b) => Number(b === named) - Number(a === named));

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
              {groups.map(each => (
                <Chip
                  key={each}
                  role="radio"
                  label={t(`groups.${each}`)}
                  selected={each === group}
                  onPress={() => setGroup(each)}
                />
              ))}
            </ChipRow>
          )}
        </Stack>
      }
      footer={
        <Button
          label={t('presets.other')}
          onPress={() => onPick(blankMachine(group, typed || suggested))}
        />
      }
    >
      {found.map(preset => (
        <ListRow
          key={preset.machine.name}
          title={preset.machine.name}
          subtitle={`${t(`group.${preset.group}`)} · ${powerText(preset.machine)}`}
          end={preset === named ? <Badge tone="accent" label={t('presets.inFile')} /> : undefined}
          onPress={() => onPick(preset.machine)}
        />
      ))}
      {found.length === 0 && (
        <Text tone="quiet" style={styles.remark}>
          {t('presets.noMatch')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ remark: { padding: space.lg } });
