import {BufferSource, Input, MP4} from 'mediabunny';
import {readFileSync} from 'node:fs';
import {expect, test} from './fixtures';

test.use({hasTouch: true, reducedMotion: 'reduce'});

async function openPhotoTicket(app) {
  await app.open('/?sample');
  await app.openTab('Share');
  await app.choose('Stubs');
  await app.tap('Photo ticket');
  const preview = app.page.getByRole('img', {name: 'Photo ticket preview'});
  await preview.locator('img').waitFor({state: 'attached'});
  return preview;
}

/** Slides fingers sideways over the photo, each from one offset to another. */
async function slide(preview, ...fingers: [from: number, to: number][]) {
  const {x, y, width, height} = await preview.boundingBox();
  const devTools = await preview.page().context().newCDPSession(preview.page());
  for (let step = 0; step <= 12; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: x + width / 2 + from + ((to - from) * step) / 12,
        y: y + height / 4,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

const photoBox = preview => preview.locator('img').boundingBox();
const saved = async download => readFileSync(await (await download).path());

/** How far two pictures' colours differ on average, from 0 to 255. */
function difference(page, ...pictures: Buffer[]) {
  return page.evaluate(
    async encoded => {
      const [one, other] = await Promise.all(
        encoded.map(async base64 => {
          const blob = await (
            await fetch(`data:image/png;base64,${base64}`)
          ).blob();
          const canvas = new OffscreenCanvas(45, 80).getContext('2d');
          canvas.drawImage(
            await createImageBitmap(blob, {
              resizeWidth: 45,
              resizeHeight: 80,
              resizeQuality: 'high',
            }),
            0,
            0,
          );
          // Inside the preview's rounded corners.
          return canvas.getImageData(4, 4, 37, 72).data;
        }),
      );
      return (
        one.reduce(
          (total, value, index) => total + Math.abs(value - other[index]),
          0,
        ) / one.length
      );
    },
    pictures.map(picture => picture.toString('base64')),
  );
}

test('a pinched and dragged photo is exported as the preview shows it', async ({
  app,
  page,
}) => {
  const preview = await openPhotoTicket(app);
  const untouched = await saved(app.download('Share or save image'));
  const before = await photoBox(preview);

  await slide(preview, [-20, -90], [20, 90]);
  await expect
    .poll(async () => (await photoBox(preview)).width)
    .toBeGreaterThan(before.width * 1.5);
  const pinched = await photoBox(preview);
  await slide(preview, [-60, 60]);
  await expect
    .poll(async () => (await photoBox(preview)).x)
    .toBeGreaterThan(pinched.x + 80);
  const image = await saved(app.download('Share or save image'));

  expect([image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual([
    1080, 1920,
  ]);
  const shown = await preview.screenshot();
  expect(await difference(page, image, shown)).toBeLessThan(2.5);
  expect(await difference(page, untouched, shown)).toBeGreaterThan(6);
});

test('a crop is still there after a restart', async ({app, page}) => {
  const preview = await openPhotoTicket(app);
  await slide(preview, [-20, -90], [20, 90]);
  await app.download('Share or save image');
  const {width} = await photoBox(preview);

  await page.goto('about:blank');
  await openPhotoTicket(app);

  await expect
    .poll(async () => (await photoBox(preview)).width)
    .toBeCloseTo(width, 0);
});

test('a video is three seconds of H.264 at 1080 by 1920', async ({app}) => {
  await openPhotoTicket(app);

  await app.tap('Make a video');
  await app.heading('Your video is ready').waitFor({timeout: 150_000});
  const file = await saved(app.download('Share or save video'));

  const track = await new Input({
    formats: [MP4],
    source: new BufferSource(file),
  }).getPrimaryVideoTrack();
  expect([track.codec, track.displayWidth, track.displayHeight]).toEqual([
    'avc',
    1080,
    1920,
  ]);
  expect(await track.computeDuration()).toBeCloseTo(3);
});
