import type {PhotoPicker} from '../../src/services/photos';
import {isDenied} from '../preview/conditions';
import {chooseFiles} from './chooseFiles';

export const browserPhotoPicker: PhotoPicker = {
  async pick(limit) {
    if (isDenied('photos')) {
      return {status: 'denied'};
    }
    const files = await chooseFiles({accept: 'image/*', multiple: limit > 1});
    return {
      status: 'picked',
      uris: files.map(file => URL.createObjectURL(file)),
    };
  },
};
