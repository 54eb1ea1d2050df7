import type { Calculation } from '@/domain/pricing/calculation';
import type { Gap } from '@/domain/pricing/gaps';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';
import { formatLineLabel } from '../inputs/lineLabel';

const t = i18next.getFixedT(null, 'calculator');

export function formatGapTitle(gap: Gap, { tech }: Calculation, format: Format): string {
  switch (gap.type) {
    case 'printer':
    case 'time':
    case 'tariff':
    case 'deletedChannel':
      return t(`gaps.${gap.type}.title`);
    case 'material':
      return t('gaps.material.title', { label: formatLineLabel(t('job.material'), gap.lineIndex) });
    case 'materialQty':
    case 'estimatedQty':
      return t(`gaps.${gap.type}.title`, {
        label: formatLineLabel(t(`${tech}.qty`), gap.lineIndex),
      });
    case 'machineLine':
      return t('gaps.machineLine.title', {
        label: formatLineLabel(t('machines.line'), gap.lineIndex),
      });
    case 'extraLine':
      return t('gaps.extraLine.title', { name: t(`extras.kinds.${gap.kind}`) });
    case 'laborRate':
      return t('gaps.laborRate.title', { name: t(`labor.kinds.${gap.kind}`) });
    case 'shortage':
      return t('gaps.shortage.title', { name: gap.name, qty: format.quantity(gap.qty, gap.unit) });
    default:
      return t(`gaps.${gap.type}.title`, { name: gap.name });
  }
}

/** Returns one bulleted line for each gap. */
export function formatGapList(
  gaps: readonly Gap[],
  calculation: Calculation,
  format: Format,
): string {
  return gaps.map(gap => `• ${formatGapTitle(gap, calculation, format)}`).join('\n');
}
