const { createCipheriv, createDecipheriv, randomFillSync, randomUUID } = require('node:crypto');

class AESSealedData {
  static fromParts(iv, ciphertextWithTag, tagLength = 16) {
    if (ciphertextWithTag.length < tagLength) throw new Error('Invalid SealedData config');
    return Object.assign(new AESSealedData(), { iv, bytes: ciphertextWithTag });
  }
  async ciphertext({ includeTag } = {}) {
    return new Uint8Array(includeTag ? this.bytes : this.bytes.subarray(0, -16));
  }
  release() {
    this.bytes = null;
  }
}

const algorithmOf = (key) => `aes-${8 * key.bytes.length}-gcm`;

async function aesEncryptAsync(plain, key, { nonce }) {
  const cipher = createCipheriv(algorithmOf(key), key.bytes, nonce.bytes);
  return AESSealedData.fromParts(
    nonce.bytes,
    Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
  );
}

async function aesDecryptAsync({ iv, bytes }, key) {
  const cipher = createDecipheriv(algorithmOf(key), key.bytes, iv).setAuthTag(bytes.subarray(-16));
  const plain = cipher.update(bytes.subarray(0, -16));
  cipher.final();
  return new Uint8Array(plain);
}

module.exports = {
  randomUUID,
  getRandomValues: randomFillSync,
  AESEncryptionKey: { import: async (bytes) => ({ bytes }) },
  AESSealedData,
  aesEncryptAsync,
  aesDecryptAsync,
};
