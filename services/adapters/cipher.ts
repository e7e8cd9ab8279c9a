import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { CipherAdapter } from './types';

export const deviceCipher: CipherAdapter = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(plaintext, key) {
    const aesKey = await AESEncryptionKey.import(key, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), aesKey);
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, key) {
    const aesKey = await AESEncryptionKey.import(key, 'base64');
    // Android's `fromCombined` accepts only bytes, although its type also allows base64.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, aesKey));
  },
};
