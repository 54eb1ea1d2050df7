import { defineConfig } from 'vite';
import { reactNativeWeb } from '../scripts/reactNativeWeb.mts';

export default defineConfig({
  root: 'dev/browser',
  publicDir: '../../web/public',
  cacheDir: '../../build/vite',
  envPrefix: ['VITE_', 'PORT_OFFSET'],
  plugins: [reactNativeWeb()],
  build: { outDir: '../../build/dev-app', emptyOutDir: true, reportCompressedSize: false },
});
