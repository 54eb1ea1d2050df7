import { defineConfig } from 'vite';
import deployment from '../deployment.json' with { type: 'json' };
import { reactNativeWeb } from '../scripts/reactNativeWeb.mts';
import { getPort, HOST } from './run/ports.ts';
import { PROJECT_ID } from './server/project.ts';

export default defineConfig({
  root: 'dev/browser',
  publicDir: '../../web/public',
  cacheDir: '../../build/vite',
  envPrefix: ['VITE_', 'PORT_OFFSET'],
  plugins: [reactNativeWeb()],
  // Relative to `root`, unlike the build's inputs. A dependency that the scan misses reloads the page.
  optimizeDeps: { entries: ['index.html', 'order/index.html'] },
  server: {
    // Stands in for the Hosting rewrite in firebase.json. `vite preview` inherits it.
    proxy: {
      '/api/getClientOrder': {
        target: `http://${HOST}:${getPort('functions')}`,
        rewrite: () => `/${PROJECT_ID}/${deployment.region}/getClientOrder`,
      },
    },
  },
  build: {
    outDir: '../../build/dev-app',
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      input: { app: 'dev/browser/index.html', order: 'dev/browser/order/index.html' },
    },
  },
});
