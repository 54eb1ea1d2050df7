import { unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { generatePDF } from 'react-native-html-to-pdf';
import { getCountry } from 'react-native-localize';
import type { PdfService } from '../documents';
import { phoneFiles } from './files';

const A4_POINTS = { width: 595, height: 842 };
const LETTER_POINTS = { width: 612, height: 792 };
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE'];

// Only iOS reads these options. Its defaults are a 10-point margin and a beige page.
const IOS_PAGE_OPTIONS = { padding: 45, bgColor: '#ffffff' };

async function convertHtmlToPdf(html: string): Promise<Uint8Array> {
  const pageSize = LETTER_COUNTRIES.includes(getCountry()) ? LETTER_POINTS : A4_POINTS;
  const { filePath, base64 } = await generatePDF({
    html,
    base64: true,
    ...pageSize,
    ...IOS_PAGE_OPTIONS,
  });
  await unlink(filePath);
  if (!base64) {
    throw new Error(`generatePDF returned no base64 content for ${filePath}`);
  }
  return toByteArray(base64);
}

export const phonePdf: PdfService = {
  // Android appends random digits to the generated file's name, so a named copy is shared.
  async shareHtml({ fileName, html }) {
    const file = {
      name: `${fileName.replace(/[\\/:*?"<>|]/g, '-')}.pdf`,
      mimeType: 'application/pdf',
      bytes: await convertHtmlToPdf(html),
    };
    await phoneFiles.share(file);
    return file;
  },
};
