import { hasAnySection, type Access, type Section } from '@/domain/access/sections';
import type { Services } from '@/services';

/** With no field set, every member can open the route. */
export interface RouteRequirements {
  /** Any one of these is enough. */
  sections?: readonly Section[];
  requiresMoneyAccess?: true;
  requiredService?: keyof Services;
}

export function canOpenRoute(
  { sections, requiresMoneyAccess, requiredService }: RouteRequirements,
  access: Access,
  services: Services,
): boolean {
  return (
    (!sections || hasAnySection(access, sections)) &&
    (!requiresMoneyAccess || access.seeMoney) &&
    (!requiredService || services[requiredService] !== undefined)
  );
}
