import type { DocumentServices } from '../../documents';

export function createPhoneDocumentServices(): DocumentServices {
  return {};
}
