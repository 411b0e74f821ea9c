module.exports = {
  ...require('./jest.config'),
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  // These are slow to load, and take no branch by platform.
  testPathIgnorePatterns: ['/crashReports.test', '/wholeApp.test'],
};
