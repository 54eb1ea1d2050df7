import type { Services } from '@/services';
import { sampleAddressBook } from './addressBook';

export function addOfficeStandIns(services: Services): Services {
  return { ...services, addressBook: sampleAddressBook };
}
