/** Packages that ship untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@kayahr/text-encoding',
  '@maplibre',
  'nativewind',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^axios$': require.resolve('axios') },
  // Components run through React Compiler, as they do on the phone.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  testMatch: ['<rootDir>/**/*.{test,bench}.{ts,tsx}'],
  testTimeout: 120_000,
};
