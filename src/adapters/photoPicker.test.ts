import {unlink} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from './photoPicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));

test.each([
  [
    {assets: [{uri: 'file:///a.jpg'}, {}]},
    {status: 'picked', uris: ['file:///a.jpg']},
  ],
  [{didCancel: true}, {status: 'picked', uris: []}],
  [{errorCode: 'permission'}, {status: 'denied'}],
])('the reply %j becomes %j', async (reply, pick) => {
  launchImageLibrary.mockResolvedValue(reply);

  expect(await photoPicker.pick(5)).toEqual(pick);
});

test('any other error rejects', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Activity error',
  });

  await expect(photoPicker.pick(5)).rejects.toThrow('Activity error');
});

test('the copy of a photo picked past the limit is removed', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///a.jpg'}, {uri: 'file:///b.jpg'}],
  });

  await photoPicker.pick(1);

  expect(unlink.mock.calls).toEqual([['/b.jpg']]);
});
