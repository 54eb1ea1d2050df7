import type { Access, Section } from '@/domain/access/sections';
import type { Gap } from '@/domain/pricing/gaps';

const REQUIRED_SECTIONS: Partial<Record<Gap['type'], Section>> = {
  tariff: 'settings',
  purchaseCost: 'printers',
  unpricedStock: 'stock',
  estimatedPrice: 'stock',
  shortage: 'stock',
};

export function canFillGap(gap: Gap, access: Access): boolean {
  const section = REQUIRED_SECTIONS[gap.type];
  return section === undefined || access.sections.includes(section);
}
