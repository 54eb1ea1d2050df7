import type { MadeFile } from '@/domain/files';

export interface PdfService {
  /**
   * On a phone, converts `html` to a PDF, opens the share sheet and resolves to the file.
   * In a browser, opens the print dialog and resolves to null. `fileName` has no extension.
   */
  shareHtml(page: { fileName: string; html: string }): Promise<MadeFile | null>;
}

/** Storage for logos and issued PDFs. A `key` is a relative path such as "documents/ID.pdf". */
export interface MediaStore {
  /** Stores `file`, replacing any file under `key`. */
  put(key: string, file: MadeFile): Promise<void>;
  /** Resolves to null if nothing is stored under `key`. */
  getUrl(key: string): Promise<string | null>;
  delete(key: string): Promise<void>;
}

export interface DocumentServices {
  pdf: PdfService;
  mediaStore?: MediaStore;
}
