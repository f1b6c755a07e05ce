import modelUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import type {TextRecognizer} from '../../src/services/tickets';

/** Tesseract, in English only, with every file served by the preview itself. */
export const browserTextRecognizer: TextRecognizer = {
  async recognize(imageUri) {
    const {recognize} = await import('tesseract.js');
    const langPath = modelUrl.slice(0, modelUrl.lastIndexOf('/'));
    const {data} = await recognize(imageUri, 'eng', {
      corePath,
      langPath,
      workerPath,
      cacheMethod: 'none',
    });
    return data.text;
  },
};
