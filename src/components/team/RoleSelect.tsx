import { useTranslation } from 'react-i18next';
import { SelectField } from '../form';
import { useRoles } from './useRoles';

export function RoleSelect({ value, onChange }: { value: string; onChange(roleId: string): void }) {
  const { t } = useTranslation('team');
  const roles = useRoles().filter(role => role.isManageable);
  return (
    <SelectField
      label={t('roles.label')}
      hint={roles.find(role => role.id === value)?.summary}
      options={roles.map(role => ({ value: role.id, label: role.name, hint: role.summary }))}
      value={value}
      onChange={onChange}
    />
  );
}
