import type { PdfService } from '../documents';

const PRINT_FRAME_ID = 'print-frame';

/** The frame stays until the next print, because `print()` does not block in every browser. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise(resolve => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

export const browserPdf: PdfService = {
  async shareHtml({ fileName, html }) {
    const frame = await loadPrintFrame(html);
    // Chromium derives the suggested file name from the top-level title.
    const appTitle = document.title;
    document.title = fileName;
    try {
      frame.contentWindow?.print();
    } finally {
      document.title = appTitle;
    }
    return null;
  },
};
