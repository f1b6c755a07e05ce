import {brotliCompressSync} from 'node:zlib';
import {AppState, TurboModuleRegistry} from 'react-native';
import {EMPTY_FACES} from '../../reminders/widgetFaces';
import {iosWidgets} from './iosWidgets';
import {liveActivity} from './liveActivity';

// Only the native side is replaced, so Voltra's own renderer draws the views.
const native = {
  endAllLiveActivities: jest.fn(),
  scheduleWidget: jest.fn(),
  startLiveActivity: jest.fn(),
  updateLiveActivity: jest.fn(),
};

const STATUS = {
  artist: 'Little Simz',
  place: 'The O2, London',
  times: 'Doors 18:30 · On stage 21:00',
  countdown: {label: 'Doors', to: Date.now() + 3_600_000},
  endsAt: Date.now() + 7_200_000,
  link: 'loudyears://concert/1',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(native);
  AppState.currentState = 'active';
});

test.each([STATUS, {...STATUS, place: '', times: '', countdown: null}])(
  'the activity fills the lock screen and every form of the Dynamic Island',
  async status => {
    await liveActivity.show(status);

    const [views] = native.startLiveActivity.mock.calls[0];
    expect(Object.keys(JSON.parse(views))).toEqual(
      expect.arrayContaining([
        'ls',
        'isl_min',
        'isl_cmp_l',
        'isl_cmp_t',
        'isl_exp_b',
      ]),
    );
  },
);

test('the activity has the times, the venue, the countdown and the link', async () => {
  await liveActivity.show(STATUS);

  const [views, {deepLinkUrl}] = native.startLiveActivity.mock.calls[0];
  expect(views).toContain(STATUS.times);
  expect(views).toContain(STATUS.place);
  expect(views).toContain(String(STATUS.countdown.to));
  expect(deepLinkUrl).toBe(STATUS.link);
});

test('the longest names fit the 3,345 bytes that an activity may hold', async () => {
  const name = start =>
    String.fromCodePoint(
      ...Array.from({length: 200}, (_, index) => start + index * 37),
    );

  await liveActivity.show({
    ...STATUS,
    artist: name(0x4e00),
    place: name(0x6e00) + name(0x7000),
  });

  expect(
    brotliCompressSync(native.startLiveActivity.mock.calls[0][0]).length,
  ).toBeLessThan(3345);
});

test('from the background the activity is updated, not started again', async () => {
  AppState.currentState = 'background';

  await liveActivity.show(STATUS);

  expect(native.updateLiveActivity).toHaveBeenCalled();
  expect(native.startLiveActivity).not.toHaveBeenCalled();
});

test('no status ends the activity', async () => {
  await liveActivity.show(null);

  expect(native.endAllLiveActivities).toHaveBeenCalled();
});

test('each widget is given its timeline', async () => {
  const face = EMPTY_FACES.LastShow;

  await iosWidgets.show({NextShow: [], LastShow: [{from: 1000, face}]});

  const timelines = Object.fromEntries(native.scheduleWidget.mock.calls);
  expect(JSON.parse(timelines.LastShow).entries).toEqual([
    {
      date: 1000,
      deepLinkUrl: face.link,
      json: expect.stringContaining(face.title),
    },
  ]);
});

describe('a name that SwiftUI would read as Markdown', () => {
  const NAME = 'M*A*S*H';
  const ESCAPED = JSON.stringify('M\\*A\\*S\\*H');

  test.each(['artist', 'place'])(
    'is escaped as the activity’s %s',
    async field => {
      await liveActivity.show({...STATUS, [field]: NAME});

      expect(native.startLiveActivity.mock.lastCall[0]).toContain(ESCAPED);
    },
  );

  test.each(['title', 'detail'])('is escaped as a widget’s %s', async field => {
    const face = {...EMPTY_FACES.LastShow, [field]: NAME};

    await iosWidgets.show({NextShow: [], LastShow: [{from: 1000, face}]});

    const [entry] = JSON.parse(native.scheduleWidget.mock.lastCall[1]).entries;
    expect(entry.json).toContain(ESCAPED);
  });
});
