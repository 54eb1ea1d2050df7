import { Refusal } from '@/domain/refusal';
import { i18next } from '.';

/** A refusal's own reason, or `fallback` for an error the user cannot act on. */
export function errorText(error: unknown, fallback: string = i18next.t('errors.failed')): string {
  return error instanceof Refusal
    ? i18next.t(error.textKey, { ...error.values, defaultValue: fallback })
    : fallback;
}
