import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../services/photos';
import {pathIn, removeIfThere} from './paths';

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
    const uris = assets.flatMap(asset => asset.uri ?? []);
    // Some Android pickers ignore the limit. Copies past it are never stored, which is what removes the others.
    await Promise.allSettled(
      uris.slice(limit).map(uri => removeIfThere(pathIn(uri))),
    );
    return {status: 'picked', uris};
  },
};
