const transform = (platform) => {
  const babel = ['<rootDir>/test/support/transform.js', { platform }];
  // The first is the preset's own pattern. The measurements that the browser tests share are ES modules.
  return { '\\.[jt]sx?$': babel, '\\.mjs$': babel };
};

const shared = {
  // Inside Jest's sandbox a global takes many times as long to look up as a variable.
  sandboxInjectedGlobals: ['Array', 'Boolean', 'Error', 'Math', 'Number', 'Object', 'Reflect', 'String'],
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/support/$1' },
};

/** The whole app on one platform's code path, over the stand-ins in test/__mocks__. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  globals: { PROJECT: platform },
  transform: transform(platform),
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.js'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|react-error-boundary|@noble))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
});

const logic = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch,
  transform: transform('ios'),
  transformIgnorePatterns: ['/node_modules/(?!@noble)'],
});

/** Logic tests that try every fault, seed or condition, or run Expo's prebuild. `npm run test:quick` leaves them out. */
const SLOW = ['backup', 'samples', 'release', 'cases', 'signs', 'findings', 'properties'].map(
  (name) => `**/${name}.test.js`,
);

module.exports = {
  maxWorkers: '100%',
  // Each phone test file leaves a CanvasKit behind.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    logic('logic', ['**/*.test.js', '!**/*.phone.test.js', ...SLOW.map((pattern) => `!${pattern}`)]),
    logic('slow', SLOW),
    phone('ios'),
    phone('android'),
  ],
};
