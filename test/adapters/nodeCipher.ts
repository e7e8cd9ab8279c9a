import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { CipherAdapter } from '@/services/adapters/types';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Writes the same `iv | ciphertext | tag` layout as the device cipher. */
export const nodeCipher: CipherAdapter = {
  generateKey: async () => randomBytes(32).toString('base64'),

  async encrypt(plaintext, key) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
    const body = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return Buffer.concat([iv, body, cipher.getAuthTag()]).toString('base64');
  },

  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const iv = bytes.subarray(0, IV_LENGTH);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const body = bytes.subarray(IV_LENGTH, -TAG_LENGTH);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString('utf8');
  },
};
