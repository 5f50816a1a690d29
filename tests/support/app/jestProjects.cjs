const path = require('node:path');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// The phone is never in the school's time zone, so any use of its clock for school data fails.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = ['react-redux', '@reduxjs', 'immer', 'p-timeout'];

/** Returns one Jest project with `options` for each of the iOS and Android presets. */
function createPlatformProjects(options) {
  return ['ios', 'android'].map((platform) => ({
    displayName: platform,
    rootDir: path.join(__dirname, '../../..'),
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
    ),
    ...options,
  }));
}

module.exports = { createPlatformProjects };
