import type { DocumentServices } from '../../documents';

export function browserDocumentServices(): DocumentServices {
  return {};
}
