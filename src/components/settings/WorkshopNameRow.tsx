import { Store } from 'lucide-react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { FormSheet, FormText } from '@/components/form';
import { settingsOf, updateSettings } from '@/domain/records/settings';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';

export function WorkshopNameRow() {
  const { t } = useTranslation('settings');
  const commit = useCommit();
  const name = useRecords(records => settingsOf(records).name, []);
  const form = useForm({ defaultValues: { name } });
  const [isEditing, setIsEditing] = useState(false);

  function startEditing() {
    form.reset({ name });
    setIsEditing(true);
  }

  function saveName(values: { name: string }) {
    return commit(() => updateSettings({ name: values.name.trim() }));
  }

  return (
    <>
      <ListRow
        icon={Store}
        title={t('name.title')}
        subtitle={name === '' ? t('name.empty') : name}
        onPress={startEditing}
      />
      {isEditing && (
        <FormSheet
          title={t('groups.workshop')}
          form={form}
          onSave={saveName}
          onClose={() => setIsEditing(false)}
        >
          <FormText
            control={form.control}
            name="name"
            label={t('name.title')}
            hint={t('name.hint')}
            autoCapitalize="words"
          />
        </FormSheet>
      )}
    </>
  );
}
