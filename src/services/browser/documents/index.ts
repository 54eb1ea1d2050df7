import type { DocumentServices } from '../../documents';

export function createBrowserDocumentServices(): DocumentServices {
  return {};
}
