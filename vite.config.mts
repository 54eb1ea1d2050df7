import { defineConfig } from 'vite';
import { reactNativeWeb } from './scripts/reactNativeWeb.mts';

export default defineConfig({
  root: 'web',
  plugins: [reactNativeWeb()],
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    rolldownOptions: { input: { app: 'web/index.html', order: 'web/order/index.html' } },
  },
});
