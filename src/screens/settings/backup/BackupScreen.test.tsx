import {screen} from '@testing-library/react-native';
import {choose, launchApp, openTab, tap} from '../../../../test/app';

async function openBackupScreen() {
  const phone = await launchApp({shows: [{}], tier: 'free'});
  await openTab('Settings');
  await tap(/^Back up and export/);
  return phone;
}

test('after a backup, Settings says when it was made', async () => {
  await openBackupScreen();

  await tap('Save a backup');
  await tap('Back');

  expect(screen.getByText('Last backup today at 12:00')).toBeVisible();
});

test('a spreadsheet goes to the share sheet', async () => {
  const {services} = await openBackupScreen();

  await choose(/^Spreadsheet/);
  await tap('Export spreadsheet');

  expect(services.transferFiles.lastShared.name).toBe(
    'loud-years-2027-01-07.csv',
  );
});

test('a backup that does not fit says why', async () => {
  const {services} = await openBackupScreen();
  services.transferFiles.zip = () => Promise.reject(new Error('ENOSPC'));

  await tap('Save a backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});
