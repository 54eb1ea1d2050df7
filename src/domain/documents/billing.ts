import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { settingsOf } from '../records/settings';
import type { BillingDetails } from '../records/workshopFields';

export type MissingBilling = 'workshopDetails' | 'client' | 'clientDetails';

/** A name and an address are required. Private buyers and small sellers have no tax ID. */
function hasBillingDetails({
  name,
  legalName = '',
  address = '',
}: BillingDetails & { name: string }) {
  return (name + legalName).trim() !== '' && address.trim() !== '';
}

/** Returns what an invoice for `order` would lack. */
export function listMissingBilling(records: Records, order: Row<'order'>): MissingBilling[] {
  const missing: MissingBilling[] = [];
  const client = records.get('client', order.clientId);
  if (!hasBillingDetails(settingsOf(records))) {
    missing.push('workshopDetails');
  }
  if (!client) {
    missing.push('client');
  } else if (!hasBillingDetails(client)) {
    missing.push('clientDetails');
  }
  return missing;
}
