import { readFile } from '@dr.pogodin/react-native-fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { fileMediaStore } from '../../dev/standIns/documents/phone';
import { createTaxedLine } from '../support/orders';
import { order } from '../support/records';
import { launchApp, services } from './support/phoneApp';

const PDF_CONTENT = '%PDF-1.7';

async function pressQuoteButton() {
  const { workshops } = await launchApp({
    initialUrl: 'layerworth://orders/order',
    changes: [order('order', 7), createTaxedLine('line', 'order')],
  });
  fireEvent.press(await screen.findByText('Quote'));
  return workshops.replica.records;
}

beforeEach(() => {
  services.mediaStore = undefined;
  generatePDF
    .mockReset()
    .mockResolvedValue({ filePath: '/temporary/a.pdf', base64: btoa(PDF_CONTENT) });
  Share.open.mockReset().mockResolvedValue({ success: true });
});

test('a quote is shared as a PDF file named after its number', async () => {
  await pressQuoteButton();

  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{ url }] = Share.open.mock.calls[0];
  expect(url).toMatch(/\/Q-[0-9A-Z]{5}-0001\.pdf$/);
  expect(await readFile(url)).toBe(PDF_CONTENT);
});

test('an issued PDF is archived in the media store', async () => {
  services.mediaStore = fileMediaStore;

  const records = await pressQuoteButton();

  await waitFor(async () => {
    const url = await fileMediaStore.getUrl(`documents/${records.all('document')[0].id}.pdf`);
    expect(await readFile(url)).toBe(PDF_CONTENT);
  });
});

test('a failed conversion is reported', async () => {
  generatePDF.mockRejectedValue(new Error('PDF_CONVERSION_TIMEOUT'));

  await pressQuoteButton();

  expect(await screen.findByText('That did not work. Try again.')).toBeOnTheScreen();
});
