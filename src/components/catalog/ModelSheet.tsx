import { Plus } from 'lucide-react-native';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { FormSheet, FormText, SelectField } from '@/components/form';
import type { Model } from '@/domain/catalog/jobs';
import { createModel, listTemplateComponents, updateModel } from '@/domain/catalog/models';
import { keyedEntries } from '@/domain/records/keyedEntries';
import { byName } from '@/domain/search';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import { ComponentFields } from './ComponentFields';
import type { ModelValues } from './modelForm';

const BLANK_COMPONENT = { itemId: null, qty: null };

function buildDefaultValues(model: Model | undefined): ModelValues {
  if (!model) {
    return { name: '', templateId: null, components: [BLANK_COMPONENT] };
  }
  const components = keyedEntries(model, 'component').map(([itemId, qty]) => ({ itemId, qty }));
  return { name: model.name, templateId: model.templateId, components };
}

/** Edits `model`, or adds a model if it is undefined. */
export function ModelSheet({ model, onClose }: { model?: Model; onClose(): void }) {
  const { t } = useTranslation('catalog');
  const replica = useReplica();
  const commit = useCommit();
  const templates = useRecords(records => [...records.all('template')].sort(byName), []);
  const form = useForm({ defaultValues: buildDefaultValues(model) });
  const { control } = form;
  const { field: templateField } = useController({ control, name: 'templateId' });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'components' });

  function handleTemplateChange(templateId: string | null) {
    templateField.onChange(templateId);
    const template = replica.records.get('template', templateId);
    if (!template) {
      return;
    }
    const { name, components } = form.getValues();
    if (name.trim() === '') {
      form.setValue('name', template.name, { shouldValidate: true });
    }
    const templateComponents = listTemplateComponents(replica.records, template.id);
    if (templateComponents.length > 0 && components.every(({ itemId }) => itemId === null)) {
      replace(templateComponents);
    }
  }

  function saveModel(values: ModelValues) {
    const components = values.components.flatMap(({ itemId, qty }) =>
      itemId && qty ? { itemId, qty } : [],
    );
    const input = { ...values, components };
    return commit(model ? updateModel(model.id, input) : createModel(replica.newId(), input));
  }

  return (
    <FormSheet
      title={t(model ? 'edit' : 'form.newTitle')}
      form={form}
      onSave={saveModel}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('form.name')} required />
      <SelectField
        label={t('form.template')}
        hint={t('form.templateHint')}
        options={[
          { value: null, label: t('form.noTemplate') },
          ...templates.map(template => ({ value: template.id, label: template.name })),
        ]}
        value={templateField.value}
        onChange={handleTemplateChange}
      />
      {fields.map(({ id }, index) => (
        <ComponentFields
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        variant="plain"
        icon={Plus}
        label={t('form.addComponent')}
        onPress={() => append(BLANK_COMPONENT, { shouldFocus: false })}
      />
    </FormSheet>
  );
}
