import { Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/contexts/overlays';
import type { Fields } from '@/domain/records/kinds';
import { DELETE_ROLE, SAVE_ROLE } from '@/domain/server/teamCallables';
import { useCloud } from '@/hooks/useAccount';
import { useAccess, useReplica } from '@/hooks/useReplica';
import { Button } from '../common';
import { FieldFrame, FormSheet, FormText, Toggle } from '../form';
import { SectionCheckboxes } from './SectionCheckboxes';
import type { Role } from './useRoles';

interface Props {
  workshopId: string;
  /** Undefined for a new role. */
  role: Role | undefined;
  onClose(): void;
}

export function RoleSheet({ workshopId, role, onClose }: Props) {
  const { t } = useTranslation(['team', 'common']);
  const cloud = useCloud();
  const ownAccess = useAccess();
  const { newId } = useReplica();
  // Fixed on mount, so that retrying a timed-out save cannot create a second role.
  const [roleId] = useState(() => role?.id ?? newId());
  const form = useForm<Fields<'role'>>({
    defaultValues: {
      name: role?.name ?? '',
      sections: [...(role?.access.sections ?? [])],
      seeMoney: role?.access.seeMoney ?? false,
    },
  });
  const { control } = form;
  const { field: seeMoneyField } = useController({ control, name: 'seeMoney' });
  const { field: sectionsField, fieldState: sectionsState } = useController({
    control,
    name: 'sections',
    rules: { required: t('roles.noSections') },
  });
  const isFinanceHidden = sectionsField.value.includes('finance') && !seeMoneyField.value;

  async function handleSave(values: Fields<'role'>) {
    await cloud.call(SAVE_ROLE, { workshopId, roleId, role: values });
    return true;
  }

  async function handleDelete() {
    const title = t('roles.deleteTitle', { name: role?.name });
    if (await confirm({ title, confirmLabel: t('common:delete'), destructive: true })) {
      await cloud.call(DELETE_ROLE, { workshopId, roleId });
      onClose();
    }
  }

  return (
    <FormSheet
      title={t(role ? 'roles.edit' : 'roles.add')}
      form={form}
      onSave={handleSave}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('roles.name')} required />
      <FieldFrame
        label={t('roles.sections')}
        hint={isFinanceHidden ? t('roles.financeNeedsMoney') : undefined}
        error={sectionsState.error?.message}
      >
        <SectionCheckboxes value={sectionsField.value} onChange={sectionsField.onChange} />
      </FieldFrame>
      <Toggle
        label={t('roles.seeMoney')}
        hint={t('roles.seeMoneyHint')}
        value={seeMoneyField.value}
        disabled={!ownAccess.seeMoney}
        onChange={seeMoneyField.onChange}
      />
      {role && (
        <Button variant="danger" icon={Trash2} label={t('roles.delete')} onPress={handleDelete} />
      )}
    </FormSheet>
  );
}
