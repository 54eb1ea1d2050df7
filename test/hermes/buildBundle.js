const { readFileSync } = require('node:fs');
const { transformSync } = require('@babel/core');
const { build } = require('esbuild');

// The command-line Hermes has no classes or block scoping. `**` stays because BigInt needs it.
const PRESETS = [
  ['@babel/preset-env', { modules: false, exclude: ['transform-exponentiation-operator'] }],
  '@babel/preset-typescript',
];

function transpileModule({ path }) {
  const options = { filename: path, configFile: false, babelrc: false, presets: PRESETS };
  return { contents: transformSync(readFileSync(path, 'utf8'), options).code };
}

build({
  entryPoints: ['test/hermes/scenarios.ts'],
  outfile: 'build/hermes/scenarios.js',
  bundle: true,
  globalName: 'scenarios',
  tsconfig: 'tsconfig.json',
  target: 'es5',
  supported: { bigint: true, 'exponent-operator': true },
  plugins: [
    {
      name: 'babel',
      setup: bundler => bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, transpileModule),
    },
  ],
});
