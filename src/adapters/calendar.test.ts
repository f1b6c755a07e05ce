import {Platform} from 'react-native';
import RNCalendarEvents from 'react-native-calendar-events';
import {calendar} from './calendar';

jest.mock('react-native-calendar-events', () => ({
  fetchAllEvents: jest.fn(),
  requestPermissions: jest.fn(),
}));
afterEach(() => jest.restoreAllMocks());

async function readOn(os, event) {
  jest.replaceProperty(Platform, 'OS', os);
  RNCalendarEvents.fetchAllEvents.mockResolvedValue([event]);
  const [read] = await calendar.readEvents({
    from: '2027-01-01',
    until: '2028-01-01',
  });
  return read;
}

test.each([
  ['android', '2027-03-12T00:00:00.000Z'],
  ['ios', '2027-03-12T08:00:00.000Z'],
])('an all-day event keeps its date on %s', async (os, startDate) => {
  expect((await readOn(os, {allDay: true, startDate})).start).toBe(
    '2027-03-12',
  );
});

test('a timed event is on the phone’s wall clock', async () => {
  expect(
    (await readOn('android', {startDate: '2027-03-13T04:00:00.000Z'})).start,
  ).toBe('2027-03-12T20:00');
});

test('Android’s "will not ask again" is a denial', async () => {
  RNCalendarEvents.requestPermissions.mockResolvedValue('restricted');

  expect(await calendar.requestAccess()).toBe('denied');
});
