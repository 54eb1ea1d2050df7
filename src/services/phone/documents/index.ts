import type { DocumentServices } from '../../documents';

export function phoneDocumentServices(): DocumentServices {
  return {};
}
