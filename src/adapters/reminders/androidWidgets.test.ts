import {AppRegistry, NativeModules, Platform} from 'react-native';
import {EMPTY_FACES} from '../../reminders/widgetFaces';

let mockFileText;
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    write = text => (mockFileText = text);
    textSync() {
      if (mockFileText === undefined) {
        throw new Error('ENOENT');
      }
      return mockFileText;
    }
  },
}));

// Only the native side is replaced, so the library's own code lays the widgets out.
const drawWidgetById = jest.fn();
Platform.OS = 'android';
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async () => [{widgetId: 1}],
};
const registering = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const widgets = require('./androidWidgets').createAndroidWidgets();
const runHeadless = registering.mock.calls[0][1]();

const MIDNIGHT = Date.now() + 3_600_000;
const face = headline => ({
  ...EMPTY_FACES.NextShow,
  headline,
  link: 'loudyears://concert/1',
});
const TIMELINES = {
  NextShow: [
    {from: 0, face: face('Tomorrow')},
    {from: MIDNIGHT, face: face('Tonight')},
  ],
  LastShow: [{from: 0, face: EMPTY_FACES.LastShow}],
};

async function redrawWithAppClosed() {
  await runHeadless({widgetName: 'NextShow', widgetAction: 'WIDGET_UPDATE'});
  return drawWidgetById.mock.lastCall[0].light.props.accessibilityLabel;
}

afterEach(() => {
  mockFileText = undefined;
  drawWidgetById.mockClear();
  jest.useRealTimers();
});

test('a widget is drawn with the present face, and opens its link', async () => {
  await widgets.show(TIMELINES);

  expect(drawWidgetById.mock.calls[0][0].light.props).toMatchObject({
    accessibilityLabel: expect.stringContaining('Tomorrow'),
    clickAction: 'OPEN_URI',
    clickActionData: {uri: 'loudyears://concert/1'},
  });
});

test('a redraw after midnight takes the next face', async () => {
  await widgets.show(TIMELINES);
  jest.useFakeTimers({now: MIDNIGHT});

  expect(await redrawWithAppClosed()).toContain('Tonight');
});

test('a widget added before the first launch asks for one', async () => {
  expect(await redrawWithAppClosed()).toContain('Open the app to start');
});
