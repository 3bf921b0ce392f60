import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData, getRandomValues } from 'expo-crypto';

/** The system's AES-GCM under one key. The 16-byte tag follows the ciphertext. */
export interface Cipher {
  encrypt(nonce: Uint8Array, plain: Uint8Array): Promise<Uint8Array>;
  /** Rejects if the key is wrong or a byte was changed. */
  decrypt(nonce: Uint8Array, encrypted: Uint8Array): Promise<Uint8Array>;
}

export const hasCipher = (): boolean => true;

/** Not `getRandomBytes`, which falls back to `Math.random` in development, as in Expo Go. */
export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));

/** Sealed data holds native memory, which would otherwise wait for the garbage collector. */
const release = (sealed: AESSealedData) => (sealed as unknown as { release(): void }).release();

export async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encrypt(nonce, plain) {
      const sealed = await aesEncryptAsync(plain, key, { nonce: { bytes: nonce } });
      return sealed.ciphertext({ includeTag: true }).finally(() => release(sealed));
    },
    async decrypt(nonce, encrypted) {
      const sealed = AESSealedData.fromParts(nonce, encrypted, 16);
      return aesDecryptAsync(sealed, key).finally(() => release(sealed));
    },
  };
}
