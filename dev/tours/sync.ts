import type {Driver} from '../scripts/Driver';
import type {Tour} from '../scripts/screens';
import {download, flip, pointAtServer} from '../scripts/settingsSteps';
import {pickFile} from '../scripts/importSteps';
import {startScratchServer} from '../server/startScratchServer';

/** Needs PostgreSQL. */
export const tour: Tour = async (app, snap) => {
  const server = await startScratchServer();
  try {
    await pointAtServer(app, server.url);
    await app.open();
    await lookUpArtist(app, snap);
    await meetAnotherVersion(app, snap);
    await setUpSync(app, snap);
  } finally {
    await server.stop();
  }
};

const lookUpArtist: Tour = async (app, snap) => {
  await app.tap('Add a show');
  await app.type('Artist', 'radio');
  await snap('lookup-offer');
  await app.tap('Also search online');
  await app.button('Use Radiohead').waitFor();
  await snap('lookup');
  await app.tap('Use Radiohead');
  await app.choose('Last night');
  await app.choose('Fan');
  await app.tap('More about the night');
  await saveWithNote(app, 'Lost my voice by the third song.');
};

async function saveWithNote(app: Driver, note: string): Promise<void> {
  await app.type('How did the night feel?', note);
  await app.tap(/^Save/);
  await app.heading('Radiohead').waitFor();
  await app.tap('Back');
}

const meetAnotherVersion: Tour = async (app, snap) => {
  await app.openTab('Settings');
  await app.tap(/^Back up and export/);
  const backup = await download(app, 'Save a backup');
  await app.tap('Back');
  await app.openTab('Diary');
  await app.tap(/^Radiohead/);
  await app.tap('Edit');
  await saveWithNote(app, 'Walked home still singing.');

  await app.openTab('Settings');
  await app.tap(/^Restore a backup/);
  await pickFile(app, /^Choose a file/, 'backup.zip', backup);
  await app.tap('Restore this backup');
  await app.tap('See your diary');
  await app.tap(/^Radiohead/);
  await snap('other-version');
  await app.tap('Back');
};

const setUpSync: Tour = async (app, snap) => {
  await app.openTab('Settings');
  await flip(app, 'Cloud sync');
  await snap('set-up');
  await app.tap('I have a recovery code');
  await app.type('Recovery code', 'ABCD-1234');
  await app.tap('Join and merge');
  await snap('join');
  await app.tap('Close');
  await app.tap('Start syncing');
  await app.button('Copy').waitFor();
  await snap('code');
  await app.tap('Done');
  await app.heading('Up to date').waitFor();
  await snap('up-to-date');
  await app.tap('Back');

  await app.page.context().setOffline(true);
  await app.openTab('Diary');
  await app.tap(/^Radiohead/);
  await app.tap('Delete');
  await app.tap('Delete show');
  await app.openTab('Settings');
  await app.page.getByText('Sync paused').waitFor();
  await snap('settings-paused');
  await app.tap(/^Sync details/);
  await snap('paused');
  await app.tap(/^Recently deleted/);
  await snap('recently-deleted');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Delete all data');
  await snap('delete');
};
