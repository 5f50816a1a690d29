import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev}/**/*.test.ts', 'tests/release/*.test.ts'],
    globalSetup: 'tests/support/server/globalSetup.ts',
    // Neither UTC nor the school's zone, so that any use of the process time zone fails a test.
    env: { TZ: 'America/New_York' },
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
