import {pickFile} from '../scripts/importSteps';
import type {Tour} from '../scripts/screens';
import {download} from '../scripts/settingsSteps';

export const tour: Tour = async (app, snap) => {
  const visit = async (
    row: RegExp,
    name: string,
    leave = 'Back',
  ): Promise<void> => {
    await app.tap(row);
    await snap(name);
    await app.tap(leave);
  };

  await app.open('/?sample=free');
  await app.openTab('Settings');
  await snap('top');
  await app.tap(/^Subscription/);
  await snap('free');
  await app.tap('Start 14-day free trial');
  await snap('trial');
  await app.tap(/^Subscribe for/);
  await snap('subscriber');
  await app.tap('Back');

  await visit(/^Currency/, 'currency', 'Dismiss');
  await visit(/^Theme/, 'theme', 'Dismiss');
  await visit(/^Privacy/, 'privacy');
  await visit(/^Other apps/, 'other-apps');
  await app.page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await snap('foot');

  await app.tap(/^Back up and export/);
  const backup = await download(app, 'Save a backup');
  await snap('backup');
  await app.tap('Back');

  await app.tap('Delete all data');
  await snap('delete');
  await app.tap('Delete everything');
  await snap('delete-confirm');
  await app.tap('Delete for good');

  await app.openTab('Settings');
  await app.tap(/^Restore a backup/);
  await pickFile(app, /^Choose a file/, 'backup.zip', backup.subarray(0, 5000));
  await snap('restore-refused');
  await pickFile(app, /^Choose a file/, 'backup.zip', backup);
  await app.button('Restore this backup').waitFor();
  await snap('restore-preview');
  await app.tap('Restore this backup');
  await app.heading('Backup restored').waitFor();
  await snap('restored');
};
