module.exports = {
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // The first render of a file loads and transforms React Native.
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!((@|lucide-)?react-native[^/]*|@react-navigation|@shopify/flash-list|@noble/hashes|mobx[^/]*|nanoid)/)',
  ],
};
