/** A test may replace the device's `languages`. */
const device = { languages: ['en'] };

beforeEach(() => void (device.languages = ['en']));

module.exports = { device, getLocales: () => device.languages.map((languageCode) => ({ languageCode })) };
