module.exports = {
  displayName: 'cloud',
  rootDir: '../..',
  roots: ['<rootDir>/test/cloud'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
