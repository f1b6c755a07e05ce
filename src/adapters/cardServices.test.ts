import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import {cardServices} from './cardServices';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('./PhoneCaptureView', () => ({}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(async () => ({path: '/cache/still.jpeg'})),
}));

const VIDEO = {uri: 'file:///cache/card.mp4', mimeType: 'video/mp4'};

test.each([
  ['ios', '/cache/card.mp4'],
  ['android', 'file:///cache/card.mp4'],
])('on %s a video’s still is taken from %s', async (os, url) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);

  await cardServices.stillOf(VIDEO);

  expect(createThumbnail).toHaveBeenLastCalledWith(
    expect.objectContaining({url}),
  );
  platform.restore();
});
