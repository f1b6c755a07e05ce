import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {CardServices} from '../services/cards';

/** The library cannot tell that Instagram is missing: iOS does nothing, and Android opens the Play Store. */
async function hasInstagram(): Promise<boolean> {
  return Platform.OS === 'ios'
    ? Linking.canOpenURL('instagram-stories://share')
    : (await Share.isPackageInstalled('com.instagram.android')).isInstalled;
}

export function storiesFor(
  appId: string = '',
): Pick<CardServices, 'canSendToStories' | 'sendToStories'> {
  return {
    canSendToStories: async () =>
      appId !== '' && hasInstagram().catch(() => false),
    async sendToStories({uri, mimeType}) {
      // The result is no use: on iOS it always reports failure.
      await Share.shareSingle({
        social: Social.InstagramStories,
        appId,
        ...(mimeType === 'video/mp4'
          ? {backgroundVideo: uri}
          : {backgroundImage: uri}),
      });
    },
  };
}
