const transform = { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' };
const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'url-template',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiledPackages.join('|')})/)`];

// Date assertions require a fixed time zone.
process.env.TZ = 'America/New_York';

module.exports = {
  // The first screen test of a worker also transforms React Native, which is slow on an empty cache.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.js'],
      transform,
      transformIgnorePatterns,
      // Metro resolves these to their sources; their CommonJS builds raise a false worklet error.
      moduleNameMapper: {
        '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
    },
  ],
};
