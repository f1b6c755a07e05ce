import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import type {CardServices} from '../services/cards';
import {openShareSheet} from './openShareSheet';
import {pathIn} from './paths';
import {PhoneCaptureView} from './PhoneCaptureView';
import {storiesFor} from './stories';

export const cardServices: CardServices = {
  ...storiesFor(process.env.EXPO_PUBLIC_META_APP_ID),
  CaptureView: PhoneCaptureView,
  openShareSheet: ({uri, mimeType}) => openShareSheet(uri, mimeType),
  async stillOf({uri}) {
    const {path} = await createThumbnail({
      // iOS takes only a path for a local file, and Android only an address.
      url: Platform.OS === 'ios' ? pathIn(uri) : uri,
      timeStamp: 0,
      maxWidth: 360,
      maxHeight: 640,
    });
    // iOS gives a bare path.
    return new URL(path, 'file://').href;
  },
};
