import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const BINARY_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const BUNDLE_PATH = 'build/hermes/scenarios.js';
const SCRIPT_PATH = 'build/hermes/script.js';

// The app's Hermes has these; the older command-line build does not.
const SHIMS = `
globalThis.Intl = { Collator: function () {} };
Object.defineProperty(Array.prototype, 'at', {
  value: function (index) { return this[index < 0 ? this.length + index : index]; },
});`;

export function runInHermes(scenarioName, input) {
  const call = `scenarios.runScenario(${JSON.stringify(scenarioName)}, ${JSON.stringify(input)})
    .then(print, function (error) { print(error.stack); });`;
  writeFileSync(SCRIPT_PATH, [SHIMS, readFileSync(BUNDLE_PATH, 'utf8'), call].join('\n'));
  const binaryPath = join(
    'node_modules/hermes-engine-cli',
    BINARY_DIRECTORIES[process.platform],
    'hermes',
  );
  return execFileSync(binaryPath, ['-w', SCRIPT_PATH], {
    encoding: 'utf8',
    maxBuffer: 1e8,
    timeout: 60_000,
  }).trim();
}
