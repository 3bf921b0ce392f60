jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

require('react-native-reanimated').setUpTests();

// Reanimated's frame loop starts on real timers, and stalls for good if a pending fake timer is thrown away.
beforeAll(async () => {
  await new Promise((resolve) => setTimeout(resolve, 20));
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
});

// Each test starts on a frame boundary: the fake display refreshes every 16 ms.
beforeEach(() => jest.advanceTimersByTime(16 - (performance.now() % 16)));
