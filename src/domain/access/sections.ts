export const SECTIONS = [
  'orders',
  'stock',
  'printers',
  'calculator',
  'clients',
  'finance',
  'settings',
  'team',
] as const;

export type Section = (typeof SECTIONS)[number];

export interface Access {
  sections: readonly Section[];
  seeMoney: boolean;
  /** Billing and deleting the workshop are the owner's alone. */
  owner: boolean;
}

export const BUILT_IN_ROLES = {
  owner: { sections: SECTIONS, seeMoney: true, owner: true },
  coowner: { sections: SECTIONS, seeMoney: true, owner: false },
  operator: {
    sections: ['orders', 'printers', 'calculator'],
    seeMoney: false,
    owner: false,
  },
  storekeeper: { sections: ['stock'], seeMoney: false, owner: false },
} as const satisfies Record<string, Access>;

export function hasAnySection(access: Access, sections: readonly Section[]): boolean {
  return sections.some(section => access.sections.includes(section));
}
