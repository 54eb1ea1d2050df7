import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import type { Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// Libraries ship their browser code as `.web.*` twins. The app itself has none.
const extensions = [...EXTENSIONS.map(ending => `.web${ending}`), ...EXTENSIONS, '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this, a dragged card drops rightly but does not follow the pointer. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(?<!node_modules.*)\/src\/.*\.tsx?$|react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/,
      code: /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/,
    },
    async handler(source: string, filename: string) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

/** What Vite needs to run React Native code in a browser. */
export function reactNativeWeb(): Plugin[] {
  const settings: Plugin = {
    name: 'react-native-web',
    config(_, { command }) {
      const define = { __DEV__: String(command === 'serve'), global: 'globalThis' };
      return {
        define,
        resolve: {
          extensions,
          alias: [
            { find: /^react-native$/, replacement: 'react-native-web' },
            { find: /^@\//, replacement: fileURLToPath(new URL('../src/', import.meta.url)) },
          ],
        },
        optimizeDeps: {
          rolldownOptions: {
            resolve: { extensions },
            moduleTypes,
            transform: { define },
            plugins: [worklets],
          },
        },
        build: {
          // Libraries' 'use client' directives have no meaning without server components.
          rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
          chunkSizeWarningLimit: 3000,
        },
      };
    },
  };
  return [settings, { ...worklets, enforce: 'pre' }];
}
