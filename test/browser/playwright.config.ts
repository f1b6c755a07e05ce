import {defineConfig} from '@playwright/test';
import {chromiumPath} from '../../dev/scripts/chromium';

// Not the usual port, so that the tests can run beside `npm run dev`.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5174';
const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 180_000,
  expect: {timeout: 20_000},
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    locale: 'en-GB',
    viewport: {width: 390, height: 844},
    launchOptions: {executablePath: chromiumPath()},
  },
  webServer: {
    command: 'npm run preview',
    url: baseURL,
    env: {PREVIEW_PORT},
    timeout: 180_000,
  },
});
