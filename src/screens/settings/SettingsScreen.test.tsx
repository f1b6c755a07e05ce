import {screen} from '@testing-library/react-native';
import {
  choose,
  launchApp,
  meanwhile,
  openTab,
  tap,
  type,
} from '../../../test/app';
import {momentOf} from '../../domain/dates';
import {readSettings, readTier} from '../../storage/settings';

async function openSettings(setup?) {
  const phone = await launchApp(setup);
  await openTab('Settings');
  return phone;
}

test('the version is shown', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.2.3 (45)')).toBeVisible();
});

test('a chosen currency is kept', async () => {
  const {diary} = await openSettings();

  await tap(/^Currency/);
  await type('Search the list', 'yen');
  await tap(/^JPY/);

  expect((await readSettings(diary)).currency).toBe('JPY');
});

test('a chosen theme reaches the system’s own controls', async () => {
  const {services} = await openSettings();

  await tap(/^Theme/);
  await choose('Dark');

  expect(services.shell.theme).toBe('dark');
});

test('another app opens at its address', async () => {
  const {services} = await openSettings();
  services.about.otherApps = [
    {name: 'Crate', url: 'https://example.com/crate'},
  ];

  await tap(/^Other apps/);
  await tap('Crate');

  expect(services.shell.openedUrls).toEqual(['https://example.com/crate']);
});

describe('the subscription', () => {
  test.each([
    ['2027-01-10', '11 days left'],
    ['2027-01-20', '1 day left'],
    ['2027-01-21', 'Your trial ended on 21 Jan 2027.'],
  ])('on %s a trial from the 7th reads “%s”', async (day, words) => {
    const {services} = await openSettings({tier: 'free'});
    await tap(/^Subscription/);
    await tap('Start 14-day free trial');

    await meanwhile(() => services.clock.set(momentOf(day, '12:00')));

    expect(screen.getByText(words)).toBeVisible();
  });

  test('once bought, it is managed in the store', async () => {
    const {services} = await openSettings({tier: 'free'});
    await tap(/^Subscription/);

    await tap('Subscribe for £14.99 a year');
    await tap(/^Manage subscription/);

    expect(services.shell.openedUrls).toEqual([
      services.about.subscriptionsUrl,
    ]);
  });

  test('one that has lapsed says so', async () => {
    const {services} = await openSettings();
    services.billing.isSubscriber = false;

    await meanwhile(() => services.lifecycle.comeForward());

    expect(screen.getByText('Your subscription has ended.')).toBeVisible();
  });

  test('an earlier purchase is restored', async () => {
    const {diary, services} = await openSettings({tier: 'free'});
    services.billing.isSubscriber = true;

    await tap(/^Restore purchase/);

    expect(await readTier(diary)).toBe('subscriber');
  });
});
