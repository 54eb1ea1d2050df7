// Metro's Babel transformer, extended to import the 3D viewer's page as a self-contained string.
const { createHash } = require('node:crypto');
const { join } = require('node:path');
const upstreamTransformer = require('@react-native/metro-babel-transformer');
const { buildSync } = require('esbuild');

const PAGE_FILE_NAME = 'viewerPage.html';
const SCRIPT_PATH = 'web/viewer/main.tsx';

function bundleViewerScript() {
  const { outputFiles } = buildSync({
    absWorkingDir: join(__dirname, '..'),
    entryPoints: [SCRIPT_PATH],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return outputFiles[0].text;
}

function inlineViewerScript(html) {
  // A replacer function keeps "$" sequences in the script literal.
  return html.replace(`<script src="${SCRIPT_PATH}">`, () => `<script>${bundleViewerScript()}`);
}

function transform(input) {
  if (!input.filename.endsWith(PAGE_FILE_NAME)) {
    return upstreamTransformer.transform(input);
  }
  const src = `export default ${JSON.stringify(inlineViewerScript(input.src))};`;
  return upstreamTransformer.transform({ ...input, src });
}

/** Metro cannot see the script's sources, so the key includes their bundle. */
function getCacheKey() {
  return createHash('sha256')
    .update(upstreamTransformer.getCacheKey())
    .update(bundleViewerScript())
    .digest('hex');
}

module.exports = { transform, getCacheKey, inlineViewerScript };
