import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../services/photos';

export const photoPicker: PhotoPicker = {
  async pick(limit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    if (errorCode) {
      throw new Error(errorMessage ?? errorCode);
    }
    return {status: 'picked', uris: assets.flatMap(asset => asset.uri ?? [])};
  },
};
