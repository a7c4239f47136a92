// A zone with daylight saving and a UTC offset exposes date logic that passes only in UTC.
process.env.TZ = 'Europe/Madrid';

const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'mobx[^/]*',
  'expo[^/]*',
  '@exodus',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setup/cleanUpAfterEach.ts'],
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/native/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, '<rootDir>/test/setup/setUpReactNative.ts'],
      testMatch: ['**/*.test.tsx', '**/src/native/**/*.test.ts'],
    },
  ],
};
