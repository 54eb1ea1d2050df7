import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Fold, Stack } from '@/components/common';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { listCategories } from '@/domain/clients/directory';
import { addClient, BLANK_CLIENT, editClient, isEmail } from '@/domain/clients/saveClient';
import { RULES } from '@/domain/numbers/rules';
import type { Fields } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useAccess, useReplica } from '@/hooks/useReplica';
import { BillingFields } from './BillingFields';

type Client = Fields<'client'>;

interface Props {
  /** A stored client to edit, or what is known of a new one. */
  client?: Partial<Client> & { id?: string };
  onSaved?(id: string): void;
  onClose(): void;
}

export function ClientSheet({ client, onSaved, onClose }: Props) {
  const { t } = useTranslation('clients');
  const { seeMoney } = useAccess();
  const { newId } = useReplica();
  const commit = useCommit();
  const categories = useRecords(records => listCategories(records.all('client')), []);
  const form = useForm<Client>({ defaultValues: { ...BLANK_CLIENT, ...client } });
  const { control } = form;
  const [category, legalName] = useWatch({ control, name: ['category', 'legalName'] });

  async function saveClient(values: Client, changedFields: Partial<Client>) {
    const id = client?.id ?? newId();
    const isSaved = await commit(context =>
      client?.id ? editClient(context, id, changedFields) : addClient(context, id, values),
    );
    if (isSaved) {
      onSaved?.(id);
    }
    return isSaved;
  }

  return (
    <FormSheet
      title={t(client?.id ? 'form.editTitle' : 'add')}
      form={form}
      onSave={saveClient}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        required
      />
      <FormText control={control} name="phone" label={t('form.phone')} inputMode="tel" />
      <FormText
        control={control}
        name="email"
        label={t('form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        check={text => (isEmail(text) ? undefined : t('form.notEmail'))}
      />
      <Stack row>
        <FormText control={control} name="category" label={t('form.category')} grow />
        {seeMoney && (
          <FormNumber
            control={control}
            name="discountPct"
            rule={RULES.share}
            label={t('form.discount')}
            grow
          />
        )}
      </Stack>
      {categories.length > 0 && (
        <ChipRow label={t('form.categories')}>
          {categories.map(name => (
            <Chip
              key={name}
              label={name}
              selected={name === category}
              onPress={() =>
                form.setValue('category', name === category ? '' : name, { shouldDirty: true })
              }
            />
          ))}
        </ChipRow>
      )}
      {seeMoney && (
        <Fold title={t('form.billing')} summary={legalName || t('form.billingHint')}>
          <BillingFields control={control} />
        </Fold>
      )}
    </FormSheet>
  );
}
