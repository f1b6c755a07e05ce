import type {Driver} from './Driver';

/** Taps a row of the Import screen and answers its file dialog. */
export async function pickFile(
  app: Driver,
  row: RegExp,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(row),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** A real picture or PDF of a ticket with this text. */
export async function printTicket(
  {page}: Driver,
  text: string,
  format: 'png' | 'pdf',
): Promise<Uint8Array> {
  const paper = await page
    .context()
    .browser()
    ?.newPage({viewport: {width: 800, height: 600}});
  if (!paper) {
    throw new Error('The browser has closed.');
  }
  await paper.setContent(
    `<meta name="viewport" content="width=800"><pre style="font: 32px/1.6 sans-serif; padding: 40px">${text}</pre>`,
  );
  const bytes = await (format === 'png' ? paper.screenshot() : paper.pdf());
  await paper.close();
  return bytes;
}
