const UNBUILT = 'react-native|@react-navigation|react-viro|@sentry|uuid|immer';

module.exports = {
  displayName: 'ios',
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!.*(${UNBUILT}))`],
  setupFilesAfterEnv: ['<rootDir>/test/native/phone/install.ts'],
  clearMocks: true,
};
