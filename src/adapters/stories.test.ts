import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import {storiesFor} from './stories';

jest.mock('react-native-share', () => ({
  __esModule: true,
  Social: {InstagramStories: 'instagramstories'},
  default: {
    // iOS reports failure even when it worked.
    shareSingle: jest.fn(async () => ({success: false})),
    isPackageInstalled: async () => ({
      isInstalled: false,
      message: 'Package is Installed',
    }),
  },
}));

beforeEach(() => jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true));

test.each([
  ['123', true],
  [undefined, false],
])(
  'with Instagram and the app id %s, Stories is available: %s',
  async (appId, isAvailable) => {
    expect(await storiesFor(appId).canSendToStories()).toBe(isAvailable);
  },
);

test('Android without Instagram has no Stories', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  expect(await storiesFor('123').canSendToStories()).toBe(false);
  platform.restore();
});

test('a video goes as the story’s background video', async () => {
  await storiesFor('123').sendToStories({
    uri: 'file:///card.mp4',
    mimeType: 'video/mp4',
  });

  expect(Share.shareSingle).toHaveBeenCalledWith({
    social: 'instagramstories',
    appId: '123',
    backgroundVideo: 'file:///card.mp4',
  });
});
