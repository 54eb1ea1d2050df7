import { createInstance } from 'i18next';
import notifications from '@/i18n/en/notifications.json';
import signIn from '@/i18n/en/signIn.json';
import team from '@/i18n/en/team.json';

/** Translates mail, SMS and push messages. They are plain text, so values are not escaped. */
export const i18n = createInstance();

i18n.init({
  resources: { en: { notifications, signIn, team } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
