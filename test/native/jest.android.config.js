module.exports = {
  ...require('./jest.config'),
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  // These two take long to load, so they run for iOS only.
  testPathIgnorePatterns: ['/crashReports.test', '/wholeApp.test'],
};
