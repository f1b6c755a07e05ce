import {chromium, type Browser} from '@playwright/test';
import {resolve} from 'node:path';
import {chromiumPath} from './chromium';

/** Serves the preview on a free port and opens Chromium, for as long as `work` takes. */
export async function withPreview(
  work: (browser: Browser, baseURL: string) => Promise<void>,
): Promise<void> {
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: resolve(__dirname, '../vite.config.mts'),
    logLevel: 'error',
    // A file saved meanwhile must not restart the app in the middle of a tour.
    server: {port: 5200, strictPort: false, hmr: false},
  });
  const browser = await chromium.launch({executablePath: chromiumPath()});
  try {
    await server.listen();
    await work(browser, server.resolvedUrls?.local[0] ?? '');
  } finally {
    await browser.close();
    await server.close();
  }
}
