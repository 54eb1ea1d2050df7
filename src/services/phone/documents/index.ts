import type { DocumentServices } from '../../documents';
import { phonePdf } from './pdf';

export function createPhoneDocumentServices(): DocumentServices {
  return { pdf: phonePdf };
}
