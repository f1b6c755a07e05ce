import {readFileSync} from 'node:fs';
import type {Driver} from './Driver';

/** Gives the file that a tap on this button downloads. */
export async function download(app: Driver, button: string): Promise<Buffer> {
  const [file] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(button),
  ]);
  return readFileSync(await file.path());
}

/** Call before opening the app. */
export async function pointAtServer(app: Driver, url: string): Promise<void> {
  await app.page.addInitScript(
    `localStorage.setItem('serverUrl', ${JSON.stringify(url)})`,
  );
}

export function flip(app: Driver, name: string): Promise<void> {
  return app.page.getByRole('switch', {name}).click();
}
