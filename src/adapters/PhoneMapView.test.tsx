import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {PhoneMapView} from './PhoneMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Marker: 'Marker',
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function mountOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const handlers = {onMoved: jest.fn(), onTilesFailed: jest.fn()};
  render(
    <PhoneMapView
      target={{lat: 0, lng: 0, latSpan: 1, lngSpan: 1}}
      markers={[]}
      {...handlers}
    />,
  );
  return handlers;
}

const waitAMinute = () => act(() => jest.advanceTimersByTime(60_000));

test('on Android, tiles that never load are reported', () => {
  const {onTilesFailed} = mountOn('android');

  waitAMinute();

  expect(onTilesFailed).toHaveBeenCalledTimes(1);
});

test('on Android, tiles that load are not reported', () => {
  const {onTilesFailed} = mountOn('android');

  fireEvent(screen.root, 'mapLoaded');
  waitAMinute();

  expect(onTilesFailed).not.toHaveBeenCalled();
});

test('Apple’s map, which never says that it loaded, is not given up on', () => {
  const {onTilesFailed} = mountOn('ios');

  waitAMinute();

  expect(onTilesFailed).not.toHaveBeenCalled();
});

test('Android’s negative span across the date line is made positive', () => {
  const {onMoved} = mountOn('android');

  fireEvent(screen.root, 'regionChangeComplete', {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 30,
    longitudeDelta: -340,
  });

  expect(onMoved).toHaveBeenCalledWith({
    lat: 0,
    lng: 180,
    latSpan: 30,
    lngSpan: 20,
  });
});

test('an Android build with no key has no map', () => {
  jest.isolateModules(() => {
    jest.replaceProperty(require('react-native').Platform, 'OS', 'android');

    expect(require('./PhoneMapView').PhoneMapView).toBeNull();
  });
});
