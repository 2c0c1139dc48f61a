/** Packages that ship only source or ES modules, which Jest must compile. */
const COMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@exodus/bytes',
  'encoding-sniffer',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  clearMocks: true,
  // A file's first test also compiles much of React Native.
  testTimeout: 180_000,
};
