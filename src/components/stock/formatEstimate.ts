import { i18next } from '@/i18n';

/** Marks `text` as approximate if `isEstimated`, unless it is the dash of an unknown figure. */
export function formatEstimate(text: string, isEstimated: boolean): string {
  if (!isEstimated || text === i18next.t('unknown')) {
    return text;
  }
  return i18next.t('stock:approximate', { value: text });
}
