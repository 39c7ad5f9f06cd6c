import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.js'], testTimeout: 30_000 } },
      { test: { name: 'store', include: ['app/test/store/*.test.js'], testTimeout: 60_000 } },
      { test: { name: 'server', include: ['server/test/**/*.test.js'], testTimeout: 30_000 } },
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
