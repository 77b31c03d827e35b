const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@lobehub',
  '@sentry',
  '@shopify',
  'standard-navigation',
];

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  // Jest kills a worker that takes over 500 ms to exit and reports a leak; freeing a larger heap can take that long.
  workerIdleMemoryLimit: '600MB',
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['<rootDir>/src/**/!(*.android).test.ts?(x)'] },
    { ...sharedConfig, preset: 'jest-expo/android', testMatch: ['<rootDir>/src/**/*.android.test.ts?(x)'] },
  ],
};
