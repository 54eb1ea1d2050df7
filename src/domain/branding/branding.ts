import { upsert, type Action } from '../records/change';
import { SOLE_ID } from '../records/kinds';
import type { Records } from '../records/records';
import { settingsOf, updateSettings } from '../records/settings';
import type { BillingDetails } from '../records/workshopFields';
import { trimTexts } from '../trimTexts';

export interface Branding extends BillingDetails {
  logoDataUri: string | null;
  footer: string;
}

export function getBranding(records: Records): Branding {
  const { footer = '', legalName = '', taxId = '', address = '', bank = '' } = settingsOf(records);
  const logoDataUri = records.get('logo', SOLE_ID)?.dataUri ?? null;
  return { logoDataUri, footer, legalName, taxId, address, bank };
}

export function updateBranding({ logoDataUri, ...textFields }: Partial<Branding>): Action {
  return () => {
    const changes = updateSettings(trimTexts(textFields));
    if (logoDataUri !== undefined) {
      changes.push(...upsert('logo', SOLE_ID, { dataUri: logoDataUri }));
    }
    return changes;
  };
}
