/** AsyncStorage in memory. A test reads or seeds `rows`, and makes calls fail by setting `fault`. */
const storage = {
  rows: new Map(),
  /** Called with the operation and the key before each call. If it throws, the call rejects and changes nothing. */
  fault: null,
  reset() {
    storage.rows.clear();
    storage.fault = null;
  },
  async getItem(key) {
    storage.fault?.('get', key);
    return storage.rows.get(key) ?? null;
  },
  async setItem(key, value) {
    storage.fault?.('set', key);
    storage.rows.set(key, value);
  },
  async removeItem(key) {
    storage.fault?.('remove', key);
    storage.rows.delete(key);
  },
  async getAllKeys() {
    storage.fault?.('keys');
    return [...storage.rows.keys()];
  },
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
  async multiRemove(keys) {
    for (const key of keys) await storage.removeItem(key);
  },
};

beforeEach(storage.reset);

module.exports = { __esModule: true, default: storage };
