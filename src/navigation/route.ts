import type { RouteProp } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import { hasAnySection, type Access, type Section } from '@/domain/access/sections';
import type { en } from '@/i18n/en';
import type { Services } from '@/services';

/** Who may open a place. With nothing set, everyone may. */
export interface Gate {
  /** Any one of these is enough. */
  sections?: readonly Section[];
  money?: true;
  /** A service that this build must have. */
  needs?: keyof Services;
}

export function isOpenTo(
  { sections, money, needs }: Gate,
  access: Access,
  services: Services,
): boolean {
  return (
    (!sections || hasAnySection(access, sections)) &&
    (!money || access.seeMoney) &&
    (!needs || services[needs] !== undefined)
  );
}

type Params = Record<string, object | undefined>;

export interface Route<Props = object> extends Gate {
  screen: ComponentType<Props>;
  /** The address in a browser and in a deep link, such as "orders/:id". */
  path: string;
  title: Extract<ParseKeys<(keyof typeof en)[]>, `${string}:${string}`>;
  /** Behind the fingerprint lock, when that is on. */
  locked?: true;
}

export type Routes<List extends Params> = {
  [Name in keyof List]: Route<{ route: RouteProp<List, Name> }>;
};
