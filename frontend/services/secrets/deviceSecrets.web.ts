import { del, get, set } from 'idb-keyval';
import type { SecretStore } from './secretStore';

interface Sealed {
  key: CryptoKey;
  cipher: AesGcmParams;
  bytes: ArrayBuffer;
}

/** A browser has no keychain. The nearest thing is a key that scripts can use but never read. */
export const deviceSecrets: SecretStore = {
  async get(userId) {
    const sealed = await get<Sealed>(userId);
    if (!sealed) return null;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt(sealed.cipher, sealed.key, sealed.bytes),
    );
  },
  async set(userId, secret) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const cipher = { name: 'AES-GCM', iv: crypto.getRandomValues(new Uint8Array(12)) };
    const bytes = await crypto.subtle.encrypt(cipher, key, new TextEncoder().encode(secret));
    await set(userId, { key, cipher, bytes } satisfies Sealed);
  },
  remove: (userId) => del(userId),
};
