import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.js'], testTimeout: 30_000 } },
      { test: { name: 'store', include: ['app/test/store/*.test.js'], testTimeout: 60_000 } },
      { test: { name: 'server', include: ['server/test/*.test.js'], testTimeout: 30_000 } },
      {
        test: {
          name: 'postgres',
          include: ['server/test/*.test.js'],
          globalSetup: 'server/test/support/providePostgres.js',
          testTimeout: 60_000,
        },
      },
      { test: { name: 'faults', include: ['server/test/faults/*.test.js'], testTimeout: 600_000 } },
      { test: { name: 'package', include: ['server/test/package/*.test.js'], testTimeout: 1_200_000 } },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.js'],
          globalSetup: 'e2e/support/requireChromium.js',
          testTimeout: 90_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
