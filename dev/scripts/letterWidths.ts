// Measures the bundled faces for src/cards/kit/fitText.ts. Run it after changing a font: npx tsx dev/scripts/letterWidths.ts
import {range} from 'es-toolkit/math';
import {writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {FONTS} from '../../src/theme/typography';
import {withPreview} from './withPreview';

const LETTERS = `${String.fromCharCode(...range(32, 127))}£€·•–—‘’“”…×ØøÆæß`;

withPreview(async (browser, baseURL) => {
  const page = await browser.newPage();
  await page.goto(baseURL, {timeout: 120_000});
  const widths: Record<string, number[]> = {};
  for (const [face, family] of Object.entries(FONTS)) {
    widths[face] = await page.evaluate(
      async ({font, letters}) => {
        await document.fonts.load(font);
        const ruler = new OffscreenCanvas(1, 1).getContext(
          '2d',
        ) as OffscreenCanvasRenderingContext2D;
        ruler.font = font;
        return Array.from(letters, letter =>
          Math.ceil(ruler.measureText(letter).width),
        );
      },
      {font: `1000px ${family}`, letters: LETTERS},
    );
  }
  writeFileSync(
    resolve(__dirname, '../../src/cards/kit/letterWidths.json'),
    JSON.stringify({letters: LETTERS, widths}),
  );
});
