import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTIONS, type Section } from '@/domain/access/sections';
import { useAccess } from '@/hooks/useReplica';
import { Stack } from '../common';
import { Toggle } from '../form';

interface Props {
  value: readonly Section[];
  onChange(sections: Section[]): void;
}

/** A section that the current member lacks is disabled, because they cannot grant it. */
export function SectionCheckboxes({ value, onChange }: Props) {
  const { t } = useTranslation('team');
  const ownSections = useAccess().sections;

  function setChecked(section: Section, isChecked: boolean) {
    const otherSections = value.filter(selectedSection => selectedSection !== section);
    onChange(isChecked ? [...otherSections, section] : otherSections);
  }

  return (
    <Stack row wrap gap="none" role="group" aria-label={t('roles.sections')}>
      {SECTIONS.map(section => (
        <View key={section} style={styles.cell}>
          <Toggle
            role="checkbox"
            label={t(`sections.${section}`)}
            value={value.includes(section)}
            disabled={!ownSections.includes(section)}
            onChange={isChecked => setChecked(section, isChecked)}
          />
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ cell: { width: '50%' } });
