import { createHmac, hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export interface Cipher {
  encrypt: (secret: string) => Promise<string>;
  decrypt: (sealed: string) => Promise<string>;
  /** A keyed hash, for values that are few enough to be guessed from a plain one. */
  fingerprint: (value: string) => string;
}

export function createCipher(masterKey: Buffer): Cipher {
  const keyFor = (use: string): Buffer => Buffer.from(hkdfSync('sha256', masterKey, '', use, 32));
  const sealingKey = keyFor('sealing');
  const fingerprintKey = keyFor('fingerprints');

  return {
    encrypt: (secret) =>
      new CompactEncrypt(Buffer.from(secret))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(sealingKey),
    decrypt: async (sealed) => {
      const { plaintext } = await compactDecrypt(sealed, sealingKey);
      return new TextDecoder().decode(plaintext);
    },
    fingerprint: (value) => createHmac('sha256', fingerprintKey).update(value).digest('base64url'),
  };
}
