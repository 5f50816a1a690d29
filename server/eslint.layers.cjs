const { readdirSync } = require('node:fs');
const path = require('node:path');

const SOURCE_DIRECTORY = path.join(__dirname, 'src');

/** The entries of each layer's directory. An entry imports only those before it. */
const IMPORT_ORDERS = {
  '.': [
    'infrastructure',
    'modules',
    'features.ts',
    'accessControl.ts',
    'backgroundTasks.ts',
    'createServer.ts',
    'configuration.ts',
    'runBackgroundThread.ts',
    'startBackgroundThread.ts',
    'runServer.ts',
    'backgroundMain.ts',
    'main.ts',
    'migrate.ts',
  ],
  modules: [
    'health',
    'metrics',
    'profile',
    'auth',
    'children',
    'notifications',
    'diary',
    'attendance',
    'pushes',
    'food-bans',
    'ledger',
    'top-ups',
    'links',
    'summary',
    'library',
    'clubs',
    'stories',
    'account-deletion',
  ],
  infrastructure: [
    'coalescer.ts',
    'hash.ts',
    'logger.ts',
    'metrics.ts',
    'schoolTime.ts',
    'timeout.ts',
    'validation.ts',
    'environment.ts',
    'database',
    'http',
    'gateways',
    'context.ts',
    'jobs',
    'outbox',
    'quotas',
    'feed',
    'feature.ts',
  ],
};

function assertEntriesListed(directory, orderedEntries) {
  const unlistedEntries = readdirSync(path.join(SOURCE_DIRECTORY, directory)).filter(
    (entry) => !/^\.|\.test\.ts$/.test(entry) && !orderedEntries.includes(entry),
  );
  if (unlistedEntries.length > 0) {
    throw new Error(`IMPORT_ORDERS['${directory}'] must list ${unlistedEntries.join(', ')}`);
  }
}

function listRestrictedZones([directory, orderedEntries]) {
  assertEntriesListed(directory, orderedEntries);
  const entryPaths = orderedEntries.map((entry) => path.join(directory, entry));
  return entryPaths.slice(0, -1).map((target, index) => ({
    target,
    from: entryPaths.slice(index + 1),
    message: `${target} imports only what precedes it in server/eslint.layers.cjs.`,
  }));
}

module.exports = {
  files: ['server/src/**/*.ts'],
  ignores: ['**/*.test.ts'],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: SOURCE_DIRECTORY,
        zones: Object.entries(IMPORT_ORDERS).flatMap(listRestrictedZones),
      },
    ],
  },
};
