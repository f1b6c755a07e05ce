import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
} from 'expo-crypto';
import type {Bytes, Cipher} from '../services/sync';

// A first sync seals thousands of records, and importing the key for each would be one more native call.
const importedKeys = new WeakMap<Bytes, Promise<AESEncryptionKey>>();

function importKey(key: Bytes): Promise<AESEncryptionKey> {
  const imported = importedKeys.get(key) ?? AESEncryptionKey.import(key);
  importedKeys.set(key, imported);
  return imported;
}

export const cipher: Cipher = {
  async seal(key, plain, additionalData) {
    const sealed = await aesEncryptAsync(plain, await importKey(key), {
      additionalData,
    });
    return (await sealed.combined()) as Bytes;
  },

  async open(key, sealed, additionalData) {
    const plain = await aesDecryptAsync(
      AESSealedData.fromCombined(sealed),
      await importKey(key),
      {additionalData},
    );
    return plain as Bytes;
  },
};
