import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { BUILT_IN_ROLES, SECTIONS, type Access } from '@/domain/access/sections';
import { canManageAccess, getCustomRoleAccess, isBuiltInRole } from '@/domain/team/permissions';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';

export interface Role {
  id: string;
  name: string;
  summary: string;
  access: Access;
  /** Whether the current member may grant or revoke it. */
  isManageable: boolean;
}

function formatAccess(t: TFunction<'team'>, { sections, seeMoney }: Access): string {
  const sectionNames = sections.map(section => t(`sections.${section}`)).join(', ');
  const hasAllSections = sections.length === SECTIONS.length;
  return t(seeMoney ? 'roles.withMoney' : 'roles.withoutMoney', {
    sections: hasAllSections ? t('roles.allSections') : sectionNames,
  });
}

/** Returns the built-in roles, then the custom roles by name. */
export function useRoles(): Role[] {
  const { t } = useTranslation('team');
  const ownAccess = useAccess();
  const customRows = useRecords(records => records.all('role'), []);

  function createRole(id: string, name: string, access: Access): Role {
    const isManageable = canManageAccess(ownAccess, access);
    return { id, name, access, summary: formatAccess(t, access), isManageable };
  }

  const builtInRoles = Object.keys(BUILT_IN_ROLES)
    .filter(isBuiltInRole)
    .map(id => createRole(id, t(`builtInRoles.${id}`), BUILT_IN_ROLES[id]));
  const customRoles = customRows
    .map(row => createRole(row.id, row.name, getCustomRoleAccess(row)))
    .sort((first, second) => first.name.localeCompare(second.name));
  return [...builtInRoles, ...customRoles];
}
