import {createThumbnail} from 'react-native-create-thumbnail';
import type {CardServices} from '../services/cards';
import {openShareSheet} from './openShareSheet';
import {PhoneCaptureView} from './PhoneCaptureView';
import {storiesFor} from './stories';

export const cardServices: CardServices = {
  ...storiesFor(process.env.EXPO_PUBLIC_META_APP_ID),
  CaptureView: PhoneCaptureView,
  openShareSheet: ({uri, mimeType}) => openShareSheet(uri, mimeType),
  async stillOf({uri}) {
    const {path} = await createThumbnail({
      url: uri,
      timeStamp: 0,
      maxWidth: 360,
      maxHeight: 640,
    });
    // iOS gives a bare path.
    return new URL(path, 'file://').href;
  },
};
