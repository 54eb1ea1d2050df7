import { Html } from './html';

/** Uses rules instead of fills, because phones and browsers print no backgrounds by default. */
export const DOCUMENT_STYLES = new Html(`<style>
  @page {
    margin: 16mm 16mm 18mm;
    @top-center { content: ''; }
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: #585c62;
    }
  }
  body {
    margin: 0;
    font: 10pt/1.45 -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    color: #1a1b1d;
    overflow-wrap: anywhere;
  }
  h1, h2, p { margin: 0; }
  p { white-space: pre-line; }
  h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.02em; }
  h2, thead th {
    font-size: 7.5pt;
    font-weight: 700;
    text-transform: uppercase;
    color: #585c62;
  }
  h2 { margin-bottom: 3pt; }
  small { display: block; font-size: 8pt; color: #585c62; }
  header {
    display: flex;
    align-items: flex-end;
    justify-content: space-between;
    gap: 24pt;
    padding-bottom: 14pt;
    border-bottom: 1.5pt solid #1a1b1d;
  }
  .brand { display: flex; align-items: center; gap: 10pt; font-size: 14pt; font-weight: 700; }
  .brand img { max-width: 150pt; max-height: 48pt; }
  .title { flex: none; text-align: right; }
  .columns { display: flex; gap: 24pt; margin: 18pt 0 24pt; break-inside: avoid; }
  .columns > * { flex: 1; }
  .columns > .details { flex: 0 0 100pt; text-align: right; }
  .details p + h2 { margin-top: 8pt; }
  table { border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { text-align: left; vertical-align: top; }
  .lines { width: 100%; }
  .lines th { padding: 5pt 0; border-bottom: 0.75pt solid #1a1b1d; }
  .lines td { padding: 7pt 0; border-bottom: 0.5pt solid #dedbd5; }
  .lines .index { width: 24pt; color: #585c62; white-space: nowrap; }
  .lines .figure { width: 1%; padding-left: 28pt; text-align: right; white-space: nowrap; }
  .totals { min-width: 220pt; margin: 10pt 0 0 auto; break-inside: avoid; }
  .totals th, .totals td { padding: 3pt 0; font-weight: inherit; }
  .totals td { padding-left: 24pt; text-align: right; white-space: nowrap; }
  .totals .detail th { color: #585c62; }
  .totals .total { font-size: 12pt; font-weight: 700; }
  .totals .detail + .total > * { padding-top: 5pt; border-top: 0.75pt solid #1a1b1d; }
  .signature { margin-top: 40pt; padding-top: 4pt; border-top: 0.75pt solid #1a1b1d; }
  footer { margin-top: 28pt; font-size: 9pt; color: #585c62; }
  footer small { margin-top: 8pt; }
</style>`);
