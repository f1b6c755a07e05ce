import {expect, test} from './fixtures';

async function startShow(app) {
  await app.open();
  await app.tap('Add a show');
  await app.type('Artist', 'Wolf Alice');
  await app.choose('Last night');
  await app.choose('Fan');
}

test('a show logged in five taps is there after a reload', async ({
  app,
  page,
}) => {
  await app.open();

  await app.tap('Add a show');
  await expect(app.textbox('Artist')).toBeFocused();
  await page.keyboard.type('Wolf Alice');
  await app.textbox('Venue').click();
  await page.keyboard.type('Paradiso');
  await app.choose('Last night');
  await app.choose('Fan');
  await app.tap('Save show');
  await app.heading('Wolf Alice').waitFor();
  await page.reload();

  await expect(app.button(/^Wolf Alice, Paradiso.*Attended/)).toBeVisible();
});

test('a photo is there after a reload', async ({app, page}) => {
  await startShow(app);
  await app.tap('More about the night');
  const picture = {
    name: 'stage.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  page.on('filechooser', chooser => chooser.setFiles(picture));
  await app.tap('Add photos');
  await app.button('Photo 1 of 1').waitFor();
  await app.tap('Save show');
  await app.heading('Wolf Alice').waitFor();

  await page.reload();

  await expect(app.button(/^Wolf Alice/).locator('img')).toHaveJSProperty(
    'naturalHeight',
    400,
  );
});

test('dragging a song reorders the setlist', async ({app, page}) => {
  await startShow(app);
  await app.tap('More about the night');
  await app.tap('Add songs');
  for (const title of ['Bros', 'Silk', 'Smile']) {
    await app.type('Next song', title);
    await app.tap('Add song');
  }
  const target = await app.button('Drag Smile').boundingBox();

  await app.button('Drag Bros').hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + 20, target.y + 35, {steps: 20});
  await page.mouse.up();

  await expect(app.textbox('Song 3')).toHaveValue('Bros');
});

test('scrolling reaches the oldest show of the sample diary', async ({
  app,
  page,
}) => {
  await app.open('/?sample');
  await app
    .button(/Attended/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.button(/1st show/)).toBeVisible({timeout: 300});
  }).toPass({intervals: [0]});
});

test('on a wide window the panel loads the sample into the phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto('/');

  await page.getByRole('button', {name: 'Load the sample diary'}).click();

  await expect(
    page.frameLocator('iframe').getByRole('heading', {name: 'Upcoming'}),
  ).toBeVisible({timeout: 60_000});
});
