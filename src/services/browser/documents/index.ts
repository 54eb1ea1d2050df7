import type { DocumentServices } from '../../documents';
import { browserPdf } from './pdf';

export function createBrowserDocumentServices(): DocumentServices {
  return { pdf: browserPdf };
}
