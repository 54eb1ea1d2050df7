import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import type { MachineDraft } from '@/domain/equipment/machines';
import { RULES } from '@/domain/numbers/rules';
import type { Fields } from '@/domain/records/kinds';
import { useAccess } from '@/hooks/useReplica';

type Machine = Fields<'machine'>;

interface Props {
  title: string;
  machine: MachineDraft;
  onSave(machine: Machine, changedFields: Partial<Machine>): Promise<boolean>;
  onClose(): void;
}

export function MachineSheet({ title, machine, onSave, onClose }: Props) {
  const { t } = useTranslation('equipment');
  const { seeMoney } = useAccess();
  const form = useForm<Machine>({
    defaultValues: { ...machine, watts: machine.watts ?? undefined },
  });
  const { control } = form;
  const watts = useWatch({ control, name: 'watts' });
  const isEstimated = machine.wattsEstimated && watts === machine.watts;

  function saveMachine(values: Machine, editedFields: Partial<Machine>) {
    const changedFields = {
      ...editedFields,
      ...(editedFields.name && { name: editedFields.name.trim() }),
      ...(editedFields.watts && { wattsEstimated: false }),
    };
    return onSave({ ...values, ...changedFields }, changedFields);
  }

  return (
    <FormSheet title={title} form={form} onSave={saveMachine} onClose={onClose}>
      <FormText control={control} name="name" label={t('form.name')} required />
      {seeMoney && (
        <FormNumber
          control={control}
          name="purchaseCost"
          rule={RULES.money}
          label={t('form.purchaseCost')}
          hint={t('form.purchaseCostHint')}
          required
        />
      )}
      <Stack row>
        <FormNumber
          control={control}
          name="watts"
          rule={RULES.watts}
          label={t('form.watts')}
          suffix={t('form.wattsUnit')}
          hint={t(isEstimated ? 'form.wattsEstimatedHint' : 'form.wattsHint')}
          required
          grow
        />
        <FormNumber
          control={control}
          name="lifetimeHours"
          rule={RULES.lifetimeHours}
          label={t('form.lifetime')}
          suffix={t('form.lifetimeUnit')}
          hint={t('form.lifetimeHint')}
          required
          grow
        />
      </Stack>
      {seeMoney && (
        <FormNumber
          control={control}
          name="upkeepPerHour"
          rule={RULES.money}
          label={t('form.upkeep')}
          hint={t('form.upkeepHint')}
        />
      )}
    </FormSheet>
  );
}
