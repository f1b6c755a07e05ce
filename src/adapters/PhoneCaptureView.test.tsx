import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {PhoneCaptureView} from './PhoneCaptureView';

const mockRecord = jest.fn(async ({output}) => output);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  copyFile: async () => {},
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => '/tmp/shot.png'),
  releaseCapture: () => {},
}));
jest.mock('react-native-view-recorder', () => ({
  RecordingView: 'RecordingView',
  useViewRecorder: () => ({sessionId: 'vr_1', record: mockRecord}),
}));

function camera() {
  const ref = createRef();
  render(<PhoneCaptureView ref={ref} />);
  return ref.current;
}

test.each([
  ['ios', 360, 640],
  ['android', 1080, 1920],
])('on %s a picture is asked for at %d by %d', async (os, width, height) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await camera().photograph();

  expect(captureRef.mock.lastCall[1]).toMatchObject({width, height});
});

test('a video is recorded as H.264, to a bare path in the cache', async () => {
  await camera().record({framesPerSecond: 30, frameCount: 90});

  expect(mockRecord.mock.lastCall[0]).toMatchObject({
    codec: 'h264',
    output: '/cache/loud-years.mp4',
    width: 1080,
    height: 1920,
  });
});
