import { Linking, PermissionsAndroid, Platform } from 'react-native';
import NativeContacts, { type Contact as NativeContact } from 'react-native-contacts';
import type { Contact } from '@/domain/clients/contacts';
import type { AddressBook } from '../office';

/** `displayName` is set on Android only, and a company's card has no personal name. */
function getContactName(contact: NativeContact): string {
  if (contact.displayName) {
    return contact.displayName;
  }
  const nameParts = [contact.givenName, contact.middleName, contact.familyName].filter(Boolean);
  if (nameParts.length > 0) {
    return nameParts.join(' ');
  }
  return contact.company ?? '';
}

export const phoneAddressBook: AddressBook = {
  async requestPermission() {
    // The library's own permission methods work on iOS only.
    if (Platform.OS === 'android') {
      const result = await PermissionsAndroid.request('android.permission.READ_CONTACTS');
      return result === 'granted';
    }
    const permission = await NativeContacts.requestPermission();
    return permission === 'authorized' || permission === 'limited';
  },

  async listContacts(): Promise<Contact[]> {
    const contacts = await NativeContacts.getAllWithoutPhotos();
    return contacts.map(contact => ({
      id: contact.recordID,
      name: getContactName(contact),
      phones: contact.phoneNumbers.map(phoneNumber => phoneNumber.number),
      emails: contact.emailAddresses.map(emailAddress => emailAddress.email),
    }));
  },

  openSettings: () => Linking.openSettings(),
};
