import { createStore } from 'zustand/vanilla';
import type { Contact } from '@/domain/clients/contacts';
import type { AddressBook } from '@/services/office';

const SAMPLE_CONTACTS: Contact[] = [
  { id: '1', name: 'Sample Board Game Café', phones: ['(200) 555-0100'], emails: [] },
  {
    id: '2',
    name: 'Sample Cosplay Guild',
    phones: ['+1 310 555 0142'],
    emails: ['guild@example.com'],
  },
  { id: '3', name: 'Sample Cosplay Guild (SIM)', phones: ['310-555-0142'], emails: [] },
  { id: '4', name: 'Sample Drone Shop', phones: ['+44 7700 900123'], emails: [] },
  { id: '5', name: 'Sample Model Railway', phones: [], emails: ['railway@example.com'] },
];

/** The simulated system permission, which the dev panel toggles. */
export const contactsPermission = createStore(() => ({ isGranted: true }));

export const sampleAddressBook: AddressBook = {
  requestPermission: async () => contactsPermission.getState().isGranted,
  listContacts: async () => SAMPLE_CONTACTS,
  // Simulates a user who grants the permission on the settings page.
  openSettings: async () => contactsPermission.setState({ isGranted: true }),
};
