// React times every component by this clock, and the preset's stand-in would keep a record of each call.
performance.now = Date.now;

// React takes a stack trace of each element for its warnings, until this count is high. That is a fifth of a test's time.
Object.defineProperty(
  require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
  'recentlyCreatedOwnerStacks',
  { get: () => Infinity, set() {} },
);

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('react-native-reanimated', () =>
  require('./worklets').withWorkletCheck(jest.requireActual('react-native-reanimated')),
);

jest.mock('react-native-gesture-handler', () =>
  require('./worklets').withGestureCheck(jest.requireActual('react-native-gesture-handler')),
);

require('./skia').install(require('@shopify/react-native-skia'));

require('react-native-reanimated').setUpTests();
// Jest loads the browser's version of it. The phone's is a worklet.
require('react-native-worklets').scheduleOnRN.__workletHash = 1;

const FRAME_MS = 16;
const untilNextFrame = () => FRAME_MS - (performance.now() % FRAME_MS);

// Reanimated's frame loop starts on real timers, and stalls for good if a pending fake timer is thrown away.
beforeAll(async () => {
  await new Promise((resolve) => setTimeout(resolve, 20));
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), untilNextFrame());
  globalThis.cancelAnimationFrame = (id) => clearTimeout(id);
});

beforeEach(() => jest.advanceTimersByTime(untilNextFrame()));

// Hermes on iOS ignores a locale's `-u-nu-` extension, and gives Arabic its own digits.
if (require('react-native').Platform.OS === 'ios') {
  for (const name of ['NumberFormat', 'DateTimeFormat']) {
    Intl[name] = new Proxy(Intl[name], {
      construct: (Format, [locale, options]) => new Format(/^ar\b/.test(locale) ? 'ar-u-nu-arab' : locale, options),
    });
  }
}

// Projects that share a worker must not share its resolver, or one platform's code would be tested twice.
beforeAll(() => expect(require('react-native').Platform.OS).toBe(globalThis.PROJECT));
