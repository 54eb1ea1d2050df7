import type { OfficeServices } from '../../office';
import { phoneAddressBook } from './addressBook';
import { phoneLogoPicker } from './logoPicker';

export function createPhoneOfficeServices(): OfficeServices {
  return { addressBook: phoneAddressBook, logoPicker: phoneLogoPicker };
}
