// Saves a picture of every screen in both themes: npm run screens -- DIR [--width 320] [--tour diary] [--audit]
import {readdirSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';
import {parseArgs} from 'node:util';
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

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {
    audit: {type: 'boolean'},
    width: {type: 'string', default: '390'},
    tour: {type: 'string', multiple: true},
  },
});
const [folder = 'build/screens'] = positionals;
const width = Number(values.width);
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
    for (const colorScheme of ['dark', 'light'] as const) {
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

      await tour(new Driver(page), async name => {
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
