import { showToast } from '@/contexts/overlays';
import { i18next } from '@/i18n';
import type { InvalidField } from './calculatorContext';

/** Names `field` in a toast and focuses it, which scrolls it into view. */
export function showInvalidField(field: InvalidField): void {
  const message = i18next.t('calculator:errors.invalidField', { label: field.label });
  showToast({ tone: 'warning', message });
  field.focusInput();
}
