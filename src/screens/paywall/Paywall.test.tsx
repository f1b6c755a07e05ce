import {screen} from '@testing-library/react-native';
import {launchApp, meanwhile, tap} from '../../../test/app';
import {manyShows} from '../../../test/diary';
import {momentOf} from '../../domain/dates';
import {readTier} from '../../storage/settings';

async function reachPaywall() {
  const phone = await launchApp({tier: 'free', shows: manyShows(10)});
  await tap('Add a show');
  return phone;
}

test.each(['Start 14-day free trial', 'Subscribe for £14.99 a year'])(
  '"%s" carries on to the form',
  async button => {
    await reachPaywall();

    await tap(button);

    expect(screen.getByRole('heading', {name: 'Log a show'})).toBeVisible();
  },
);

test.each(['cancelled', 'refused', 'pending'])(
  'a %s purchase leaves the free tier',
  async outcome => {
    const {diary, services} = await reachPaywall();
    services.billing.nextOutcome = outcome;

    await tap(/^Subscribe/);

    expect(await readTier(diary)).toBe('free');
  },
);

test('an earlier purchase can be restored', async () => {
  const {diary, services} = await reachPaywall();
  services.billing.isSubscriber = true;

  await tap('Restore purchase');

  expect(await readTier(diary)).toBe('subscriber');
});

test('after the trial the paywall returns without a second one', async () => {
  const {services} = await reachPaywall();
  await tap('Start 14-day free trial');
  await tap('Close');

  await meanwhile(() => services.clock.set(momentOf('2027-01-21', '12:00')));
  await tap('Add a show');

  expect(screen.getByRole('button', {name: /^Subscribe/})).toBeVisible();
  expect(screen.queryByRole('button', {name: /free trial/})).toBeNull();
});

test('a subscriber stays one while the store cannot be reached', async () => {
  const {diary, services} = await launchApp();
  services.network.setOnline(false);

  await meanwhile(() => services.lifecycle.comeForward());

  expect(await readTier(diary)).toBe('subscriber');
});

test('a subscription that has ended is noticed on coming forward', async () => {
  const {diary, services} = await launchApp();
  services.billing.isSubscriber = false;

  await meanwhile(() => services.lifecycle.comeForward());

  expect(await readTier(diary)).toBe('free');
});

test('after the trial the paywall says when it ended', async () => {
  const {services} = await reachPaywall();
  await tap('Start 14-day free trial');
  await tap('Close');

  await meanwhile(() => services.clock.set(momentOf('2027-02-01', '12:00')));
  await tap('Add a show');

  expect(
    screen.getByText('Your free trial ended on 21 Jan 2027.'),
  ).toBeVisible();
});

test('with nothing on sale, the paywall says so and still offers the trial', async () => {
  const {services} = await launchApp({tier: 'free', shows: manyShows(10)});
  services.billing.offer = null;

  await tap('Add a show');

  expect(screen.getByText(/aren’t on sale.*free trial works/)).toBeVisible();
  expect(screen.getByRole('button', {name: /free trial/})).toBeVisible();
});
