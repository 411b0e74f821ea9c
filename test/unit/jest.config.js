module.exports = {
  displayName: 'unit',
  rootDir: '../..',
  roots: ['<rootDir>/test/unit'],
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
