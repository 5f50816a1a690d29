const { createPlatformProjects } = require('../support/app/jestProjects.cjs');

module.exports = {
  testTimeout: 90_000,
  globalSetup: require.resolve('./globalSetup.cjs'),
  globalTeardown: require.resolve('./globalTeardown.cjs'),
  projects: createPlatformProjects({ testMatch: ['<rootDir>/tests/acceptance/*.test.ts'] }),
};
