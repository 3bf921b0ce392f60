import type { Cipher } from './cipher';

/** A page on plain HTTP has none. */
export const hasCipher = (): boolean => crypto.subtle !== undefined;

export const randomBytes = (count: number): Uint8Array => crypto.getRandomValues(new Uint8Array(count));

export async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await crypto.subtle.importKey('raw', keyBytes as BufferSource, 'AES-GCM', false, ['encrypt', 'decrypt']);
  const run = (way: 'encrypt' | 'decrypt') => async (nonce: Uint8Array, data: Uint8Array) =>
    new Uint8Array(await crypto.subtle[way]({ name: 'AES-GCM', iv: nonce as BufferSource }, key, data as BufferSource));
  return { encrypt: run('encrypt'), decrypt: run('decrypt') };
}
