const { createPlatformProjects } = require('./tests/support/app/jestProjects.cjs');

module.exports = {
  testTimeout: 60_000,
  projects: createPlatformProjects({
    testMatch: ['<rootDir>/{app,modules,common,device,i18n}/**/*.test.{ts,tsx}'],
  }),
};
