import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/run/chromium';
import { getPort, HOST } from './dev/run/ports';

const baseURL = `http://${HOST}:${getPort('builtApp')}`;
const vite = (command: string) =>
  `npx vite ${command} --config dev/vite.config.mts --logLevel error`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  reporter: 'list',
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: `${vite('build')} && ${vite('preview')} --host ${HOST} --port ${getPort('builtApp')} --strictPort`,
    url: baseURL,
    timeout: 300_000,
  },
});
