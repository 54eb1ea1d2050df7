import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/contexts/appContext';
import type { Contact } from '@/domain/clients/contacts';
import type { AddressBook } from '@/services/office';

type ContactsState =
  { status: 'loading' | 'denied' | 'failed' } | { status: 'loaded'; contacts: readonly Contact[] };

async function readContacts(addressBook: AddressBook): Promise<ContactsState> {
  try {
    if (!(await addressBook.requestPermission())) {
      return { status: 'denied' };
    }
    return { status: 'loaded', contacts: await addressBook.listContacts() };
  } catch {
    return { status: 'failed' };
  }
}

/** Requests the permission and reads the address book on mount. Nothing outlives the caller. */
export function useContacts() {
  const { addressBook } = useServices();
  const [state, setState] = useState<ContactsState>({ status: 'loading' });
  const reloadContacts = useCallback(async () => {
    setState(addressBook ? await readContacts(addressBook) : { status: 'failed' });
  }, [addressBook]);
  useEffect(() => {
    reloadContacts();
  }, [reloadContacts]);
  return { state, reloadContacts };
}
