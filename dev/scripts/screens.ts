// Saves a picture of every screen in both themes:
// npm run screens -- DIR [--width 320] [--text-scale 1.5] [--theme dark] [--tour diary] [--audit]
import {readdirSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {auditAccessibility} from './auditAccessibility';
import {Driver} from './Driver';
import {withPreview} from './withPreview';

/** Each file in dev/tours exports one as `tour`. It starts on a fresh install and calls `snap` at each screen. */
export type Tour = (
  app: Driver,
  snap: (name: string) => Promise<void>,
) => Promise<void>;

const TOURS_FOLDER = resolve(__dirname, '../tours');
const ANIMATION_MS = 500;
const THEME = z.enum(['dark', 'light']);

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    audit: {type: 'boolean'},
    width: {type: 'string', default: '390'},
    'text-scale': {type: 'string'},
    theme: {type: 'string'},
    tour: {type: 'string', multiple: true},
  },
});
const [folder = 'build/screens'] = positionals;
const width = Number(values.width);
const textScale = values['text-scale'];
const themes = values.theme ? [THEME.parse(values.theme)] : THEME.options;
const tourNames =
  values.tour ?? readdirSync(TOURS_FOLDER).map(file => basename(file, '.ts'));

// The narrowest phones are also short, and have no notch.
const [height, insets] =
  width < 360
    ? [568, {top: 20}]
    : [Math.round(width * 2.164), {top: 47, bottom: 34}];

withPreview(async (browser, baseURL) => {
  for (const tourName of tourNames) {
    const {tour}: {tour: Tour} = require(join(TOURS_FOLDER, tourName));
    for (const colorScheme of themes) {
      const context = await browser.newContext({
        baseURL,
        colorScheme,
        locale: 'en-GB',
        viewport: {width, height},
        deviceScaleFactor: 2,
      });
      const page = await context.newPage();
      page.on('pageerror', error => {
        console.error(`${tourName}: ${error.stack}`);
        process.exitCode = 1;
      });
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});

      const app = new Driver(page);
      if (textScale) {
        await app.enlargeText(Number(textScale));
      }
      await tour(app, async name => {
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({
          path: join(folder, `${tourName}-${name}-${colorScheme}.png`),
        });
        if (values.audit) {
          for (const finding of await auditAccessibility(page)) {
            console.error(`${tourName}-${name}-${colorScheme}: ${finding}`);
            process.exitCode = 1;
          }
        }
      });
      await context.close();
    }
    console.log(`Saved the ${tourName} screens in ${folder}`);
  }
});
