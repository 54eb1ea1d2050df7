import { create as createQrCode } from 'qrcode';
import { html } from '../documents/html';

interface LabelContent {
  code: string;
  title: string;
  subtitle: string;
}

const QUIET_ZONE_MODULES = 4;

function buildQrSvg(code: string) {
  const { modules } = createQrCode(code);
  const squares: string[] = [];
  modules.data.forEach((isDark, index) => {
    if (isDark) {
      const x = QUIET_ZONE_MODULES + (index % modules.size);
      const y = QUIET_ZONE_MODULES + Math.floor(index / modules.size);
      squares.push(`M${x} ${y}h1v1h-1z`);
    }
  });
  const size = modules.size + 2 * QUIET_ZONE_MODULES;
  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <path d="${squares.join('')}" />
  </svg>`;
}

/** Returns a page with one 80 × 36 mm label and a dashed cutting line. */
export function buildLabelHtml({ code, title, subtitle }: LabelContent): string {
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            margin: 16mm;
          }
          body {
            margin: 0;
            font:
              9pt/1.25 system-ui,
              sans-serif;
            color: #000;
          }
          main {
            display: flex;
            align-items: center;
            width: 80mm;
            min-height: 36mm;
            border: 0.2mm dashed #888;
          }
          svg {
            flex: none;
            width: 34mm;
            height: 34mm;
          }
          div {
            min-width: 0;
            padding: 2mm 3mm 2mm 0;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0 0 1mm;
            font-size: 12pt;
          }
        </style>
      </head>
      <body>
        <main>
          ${buildQrSvg(code)}
          <div>
            <h1>${title}</h1>
            ${subtitle}
          </div>
        </main>
      </body>
    </html>`;
  return page.markup;
}
