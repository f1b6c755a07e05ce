import {unzipSync} from 'fflate';
import {pickFile} from '../../dev/scripts/importSteps';
import {download} from '../../dev/scripts/settingsSteps';
import {expect, test} from './fixtures';

async function backUp(app) {
  await app.openTab('Settings');
  await app.tap(/^Back up and export/);
  const zip = await download(app, 'Save a backup');
  await app.tap('Back');
  return zip;
}

function contentsOf(zip) {
  const {'diary.json': json, ...photos} = unzipSync(zip);
  return {
    records: JSON.parse(String(Buffer.from(json))).records,
    photos: Object.entries(photos)
      .map(([name, bytes]) => `${name} ${bytes.length}`)
      .sort(),
  };
}

test('the sample diary comes back from its backup after all data is deleted', async ({
  app,
}) => {
  await app.open('/?sample=free');
  const zip = await backUp(app);
  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await app.tap('Delete for good');
  await app.heading('Log your first show').waitFor();

  await app.openTab('Settings');
  await app.tap(/^Restore a backup/);
  await pickFile(app, /^Choose a file/, 'backup.zip', zip);
  await app.tap('Restore this backup');
  await app.heading('Backup restored').waitFor();
  await app.open();

  expect(contentsOf(zip).photos).not.toEqual([]);
  expect(contentsOf(await backUp(app))).toEqual(contentsOf(zip));
});
