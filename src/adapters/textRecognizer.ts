import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import {sortBy} from 'es-toolkit/array';
import {File} from 'expo-file-system';
import type {Locale} from '../services/device';
import type {TextRecognizer} from '../services/tickets';

/** Each of these models reads Latin letters too. */
function scriptFor({tag}: Locale): TextRecognitionScript {
  const scripts: Record<string, TextRecognitionScript> = {
    ja: TextRecognitionScript.JAPANESE,
    ko: TextRecognitionScript.KOREAN,
    zh: TextRecognitionScript.CHINESE,
  };
  return scripts[tag.slice(0, 2)] ?? TextRecognitionScript.LATIN;
}

export function createTextRecognizer(locale: Locale): TextRecognizer {
  return {
    async recognize(imageUri) {
      // On iOS the library would crash on a missing image.
      if (!new File(imageUri).exists) {
        throw new Error('The image is missing.');
      }
      const {blocks} = await TextRecognition.recognize(
        imageUri,
        scriptFor(locale),
      );
      return sortBy(blocks, [block => block.frame?.top ?? 0])
        .map(block => block.text)
        .join('\n');
    },
  };
}
