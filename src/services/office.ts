import type { Contact } from '@/domain/clients/contacts';

export interface AddressBook {
  /** Shows the system prompt if it may still be shown. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  listContacts(): Promise<Contact[]>;
  /** Opens the system settings page on which a denied permission can be granted. */
  openSettings(): Promise<void>;
}

export interface LogoPicker {
  /** Resolves to the base64 bytes of an image within `LOGO_BOUNDS`, or null if cancelled. */
  pickImage(): Promise<string | null>;
}

export interface OfficeServices {
  addressBook?: AddressBook;
  logoPicker: LogoPicker;
}
