import {render, screen} from '@testing-library/react-native';
import sql from 'sql-template-tag';
import {
  appOn,
  meanwhile,
  mountApp,
  settle,
  startShow,
  tap,
} from '../../../test/app';
import {openDiary} from '../../../test/diary';

test('a diary from a newer app asks for an update', async () => {
  const {diary, services} = await openDiary();
  await diary.db.query(sql`PRAGMA user_version = 999`);

  await mountApp(services);

  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
});

test('a diary that failed to open can be tried again', async () => {
  const {services} = await openDiary({shows: [{artist: 'Squid'}]});
  services.databaseFile.failOn = /PRAGMA/;
  await mountApp(services);

  services.databaseFile.failOn = null;
  await tap('Try again');

  expect(screen.getByText('Squid')).toBeVisible();
});

test('a save that ends after the screen is rebuilt shows in the Diary', async () => {
  const {diary, services} = await openDiary();
  const app = appOn(services);
  render(app);
  await settle();
  await startShow('Squid');
  const batch = diary.db.batch.bind(diary.db);
  let finishSaving;
  jest.spyOn(diary.db, 'batch').mockImplementationOnce(async statements => {
    await new Promise(resolve => (finishSaving = resolve));
    await batch(statements);
  });
  await tap('Save show');
  screen.unmount();
  render(app);
  await settle();

  await meanwhile(finishSaving);

  expect(screen.getByText('Squid')).toBeVisible();
});
