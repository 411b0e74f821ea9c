module.exports = {
  displayName: 'server',
  rootDir: '../..',
  roots: ['<rootDir>/test/server'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
