import {screen} from '@testing-library/react-native';
import sql from 'sql-template-tag';
import {mountApp, tap} from '../../../test/app';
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
