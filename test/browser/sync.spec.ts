import {Driver} from '../../dev/scripts/Driver';
import {download, flip, pointAtServer} from '../../dev/scripts/settingsSteps';
import {startScratchServer} from '../../dev/server/startScratchServer';
import {expect, test} from './fixtures';

let server;
test.beforeAll(async () => {
  server = await startScratchServer();
});
test.afterAll(() => server?.stop());

async function startShow(app, artist) {
  await pointAtServer(app, server.url);
  await app.open();
  await app.tap('Add a show');
  await app.type('Artist', artist);
  await app.choose('Last night');
  await app.choose('Fan');
}

async function addPhoto(app) {
  const picture = {
    name: 'stage.png',
    mimeType: 'image/png',
    buffer: await app.page.screenshot(),
  };
  app.page.once('filechooser', chooser => chooser.setFiles(picture));
  await app.tap('More about the night');
  await app.tap('Add photos');
  await app.button('Photo 1 of 1').waitFor();
}

async function saveAndOpenSync(app) {
  await app.tap('Save show');
  await app.tap('Back');
  await app.openTab('Settings');
  await flip(app, 'Cloud sync');
}

async function returnToDiaryOnceSynced(app) {
  await app.heading('Up to date').waitFor();
  await app.tap('Back');
  await app.openTab('Diary');
}

test('two previews merge their shows and photos through the real server', async ({
  app: phone,
  browser,
}) => {
  const tablet = new Driver(await browser.newPage());
  await startShow(phone, 'Wolf Alice');
  await addPhoto(phone);
  await saveAndOpenSync(phone);
  await startShow(tablet, 'Pulp');
  await saveAndOpenSync(tablet);

  await phone.tap('Start syncing');
  const code = String(await download(phone, 'Save'));
  await phone.tap('Done');
  await returnToDiaryOnceSynced(phone);
  await tablet.tap('I have a recovery code');
  await tablet.type('Recovery code', code);
  await tablet.tap('Join and merge');
  await returnToDiaryOnceSynced(tablet);
  await phone.page.reload();

  await expect(tablet.button(/^Wolf Alice/).locator('img')).toHaveJSProperty(
    'naturalHeight',
    400,
  );
  await expect(phone.button(/^Pulp/)).toBeVisible();
  await tablet.page.close();
});

test('the real server suggests an artist from a near spelling', async ({
  app,
}) => {
  await startShow(app, 'radiohed');

  await app.tap('Also search online');

  await expect(app.button('Use Radiohead')).toBeVisible();
});
