import { createInstance } from 'i18next';
import type { Translate } from '@/domain/documents/formatter';
import documents from '@/i18n/en/documents.json';
import orders from '@/i18n/en/orders.json';

// The app's own instance would pull React and every namespace into this page.
const i18next = createInstance();
i18next.init({
  resources: { en: { documents, orders } },
  lng: navigator.language,
  fallbackLng: 'en',
  initAsync: false,
  // The `html` tag escapes every value.
  interpolation: { escapeValue: false },
});

export const t = i18next.getFixedT(null, ['documents', 'orders']);

export const translateTemplate: Translate = (key, values) =>
  t(`template.${key}`, { ...values, defaultValue: key });
