import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {
  flip,
  launchApp,
  meanwhile,
  mountApp,
  openTab,
  tap,
  type,
} from '../../../../test/app';
import {openDevice, syncAll, twoDevices} from '../../../../test/devices';
import {addShows, allShows, manyShows} from '../../../../test/diary';
import {MemoryServer} from '../../../../test/fakes/server/MemoryServer';
import {answerWith, neverAnswer, offline} from '../../../../test/fakes/sync';
import {deleteConcert} from '../../../storage/concerts/saveConcert';

const mount = ({services, connection}) =>
  mountApp({...services, sync: connection});

async function openSyncDetails(device) {
  await mount(device);
  await openTab('Settings');
  await tap(/^Sync details/);
}

async function openSyncSetup(setup?) {
  const phone = await launchApp(setup);
  await openTab('Settings');
  await flip('Cloud sync');
  return phone;
}

test('with default settings the app calls no server', async () => {
  const {services} = await openSyncSetup({shows: [{}]});

  await meanwhile(() => services.lifecycle.comeForward());

  expect(services.sync.routes).toEqual([]);
});

test('the code copied on starting sync brings the diary to another device', async () => {
  const server = new MemoryServer();
  const {services} = await openSyncSetup({shows: [{}], server});
  await tap('Start syncing');
  await tap('Copy');
  await tap('Done');
  await screen.findByText('Up to date');

  const tablet = await openDevice(server);
  await tablet.sync.join(services.shell.clipboard);
  await tablet.sync.syncNow();

  expect(await tablet.artists()).toEqual(['Wolf Alice']);
});

test('joining merges both diaries', async () => {
  const {server, phone} = await twoDevices([{artist: 'Pulp', date: '2023'}]);
  const {diary} = await openSyncSetup({shows: [{}], server});

  await tap('I have a recovery code');
  await type('Recovery code', (await phone.sync.recoveryCode()).toLowerCase());
  await tap('Join and merge');
  await screen.findByText('Up to date');

  expect(await allShows(diary)).toMatchObject([
    {artist: 'Pulp'},
    {artist: 'Wolf Alice'},
  ]);
});

test('a mistyped code is explained beside its field', async () => {
  await openSyncSetup();

  await tap('I have a recovery code');
  await type('Recovery code', 'ABCD');
  await tap('Join and merge');

  expect(screen.getByRole('alert')).toHaveTextContent(/This has 4/);
});

test.each([
  ['is unreachable', offline],
  ['answers 401', answerWith(401)],
  ['answers 503', answerWith(503)],
  ['takes over 10 s', neverAnswer],
])(
  'when the server %s, Settings shows “Sync paused” and what is waiting',
  async (_, interference) => {
    const {phone, id} = await twoDevices();
    await phone.edit(id, {rating: 5});
    phone.connection.interference = interference;
    await mount(phone);
    await openTab('Settings');

    await meanwhile(() => jest.advanceTimersByTimeAsync(9000));

    expect(screen.getByText('Sync paused')).toBeVisible();
    expect(screen.getByText('1 change waiting')).toBeVisible();
  },
);

test('a long sync shows its progress', async () => {
  const {phone} = await twoDevices();
  await addShows(phone.diary, manyShows(3));
  phone.connection.once('POST /sync/push', neverAnswer);

  await openSyncDetails(phone);

  expect(
    screen.getByRole('progressbar', {name: 'Sending changes: 0 of 6'}),
  ).toBeVisible();
});

test('with the switch off nothing is sent', async () => {
  const {phone} = await twoDevices();
  await mount(phone);
  await openTab('Settings');
  await flip('Cloud sync');
  phone.connection.routes = [];

  await meanwhile(() => phone.services.lifecycle.comeForward());

  expect(screen.getByText('Switched off')).toBeVisible();
  expect(phone.connection.routes).toEqual([]);
});

test('leaving keeps the diary', async () => {
  const {phone} = await twoDevices();
  await openSyncDetails(phone);

  await tap(/^Leave sync/);
  await tap('Leave');

  expect(screen.getByRole('switch', {name: 'Cloud sync'})).not.toBeChecked();
  expect(await phone.artists()).toEqual(['Wolf Alice']);
});

test('an erased cloud copy comes back only when the user reconnects', async () => {
  const {server, phone, tablet} = await twoDevices();
  await tablet.sync.eraseCloudCopy();
  await openSyncDetails(phone);
  await tap('Reconnect');
  expect(server.identities.size).toBe(0);

  await tap('Reconnect and upload');

  expect(await screen.findByText('Up to date')).toBeVisible();
});

test('“Delete everywhere” takes the cloud copy', async () => {
  const {server, phone} = await twoDevices();
  await mount(phone);
  await openTab('Settings');

  await tap('Delete all data');
  await tap('Delete everywhere');
  await tap('Delete for good');

  expect(server.identities.size).toBe(0);
});

describe('Recently deleted', () => {
  test('a show is restored', async () => {
    const {phone, id} = await twoDevices();
    await deleteConcert(phone.diary, id);
    await openSyncDetails(phone);

    await tap(/^Recently deleted/);
    await tap('Restore Wolf Alice');

    expect(screen.getByText('Nothing deleted')).toBeVisible();
    expect(await phone.artists()).toEqual(['Wolf Alice']);
  });
});

test.each([
  ['Use this note', 'Replace', 'From the phone'],
  ['Discard this note', 'Discard', 'From the tablet'],
])(
  '“%s” settles another version of a note',
  async (choice, confirmation, note) => {
    const {phone, tablet, id} = await twoDevices();
    await phone.edit(id, {moodNote: 'From the phone'});
    await tablet.edit(id, {moodNote: 'From the tablet'});
    await syncAll(phone, tablet);
    await mount(phone);
    await tap(/^Wolf Alice/);

    await tap(choice);
    await tap(confirmation);

    expect(screen.getByText(/^From the/)).toHaveTextContent(note);
  },
);

test('a photo that arrives after its show takes the place of its placeholder', async () => {
  const {services} = await launchApp({
    shows: [{photos: [{id: 'late', cropJson: null}]}],
  });
  const placeholder = () =>
    screen.queryByLabelText('Missing photo', {includeHiddenElements: true});
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(placeholder()).not.toBeNull();

  await meanwhile(() => services.photoFiles.write('late', new Uint8Array([1])));

  expect(placeholder()).toBeNull();
});
