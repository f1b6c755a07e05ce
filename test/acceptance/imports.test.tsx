import {screen} from '@testing-library/react-native';
import {launchApp, tap} from '../app';

test('check 4: with calendar permission denied, Calendar scan explains and links to settings', async () => {
  const {services} = await launchApp({tier: 'free'});
  services.calendar.access = 'denied';

  await tap('Import');
  await tap('Calendar scan');

  expect(screen.getByText(/isn’t allowed to read your calendar/)).toBeVisible();
  await tap('Open system settings');
  expect(services.links.hasOpenedSettings).toBe(true);
});
