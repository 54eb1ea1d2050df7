import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { matchColumns } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const MAX_HEADER_LENGTH = 5000;

/** Ranks a row as the header: by matched fields first, then by non-blank cells. */
function scoreHeader(cells: readonly string[]): number {
  if (cells.join().length > MAX_HEADER_LENGTH) {
    return 0;
  }
  const matchedCount = Object.keys(matchColumns(cells)).length;
  const filledCount = cells.filter(cell => cell.trim() !== '').length;
  return matchedCount * MAX_HEADER_LENGTH + filledCount;
}

/** Papa Parse's own delimiter guess fails on title rows and decimal commas. */
function locateHeader(text: string) {
  let best = { delimiter: ',', headerIndex: 0, score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROWS });
    for (const [headerIndex, cells] of data.entries()) {
      const score = scoreHeader(cells);
      if (score > best.score) {
        best = { delimiter, headerIndex, score };
      }
    }
  }
  return best;
}

/** Splits CSV `source` into its header and the rows below it. */
export function parseCsvRows(source: string) {
  // Papa Parse accepts one line ending per file, and no space before an opening quote.
  const text = source.replace(/\r\n?/g, '\n').replace(/([,;\t]) +"/g, '$1"');
  const { delimiter, headerIndex } = locateHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new Refusal('stockImport:errors.unclosedQuote', { rowNumber: (quoteError.row ?? 0) + 1 });
  }
  return {
    headers: data[headerIndex] ?? [],
    rows: data.slice(headerIndex + 1),
    firstRowNumber: headerIndex + 2,
  };
}
