import { i18next } from '@/i18n';

/** Numbers every line but the first: "Material", "Material 2". */
export function formatLineLabel(label: string, lineIndex: number): string {
  if (lineIndex === 0) {
    return label;
  }
  return i18next.t('calculator:numberedLabel', { label, number: lineIndex + 1 });
}
