/** A test may replace the device's `languages`. */
const device = { languages: ['en'] };

beforeEach(() => void (device.languages = ['en']));

const localeOf = ([languageCode, regionCode]) => ({ languageCode, regionCode });

module.exports = { device, getLocales: () => device.languages.map((tag) => localeOf(tag.split('-'))) };
