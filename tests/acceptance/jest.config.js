module.exports = {
  ...require('../../jest.config'),
  globalSetup: '<rootDir>/globalSetup.ts',
  globalTeardown: '<rootDir>/globalTeardown.ts',
};
