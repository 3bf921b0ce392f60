const shared = {
  // The measurements that the browser tests share are ES modules.
  transform: { '\\.mjs$': 'babel-jest' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/support/$1' },
};

/** The whole app on one platform's code path, over the stand-ins in test/__mocks__. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.js'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|react-error-boundary))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
});

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testMatch: ['**/*.test.js', '!**/*.phone.test.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
