import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const project = (name, include, options) => ({
  extends: true,
  test: { name, include: [include], ...options },
});

const READER = 'server/test/support/provideReader.js';

// Loading the server takes longer than most files' tests, so a worker does it once. `vi.mock` then has no effect.
const SHARED_MODULES = { isolate: false, restoreMocks: true };

/** Vitest starts the largest files first. Those that read every screen are the smallest, and take the longest. */
class SlowestFirst extends BaseSequencer {
  async sort(files) {
    const isSlow = ({ moduleId }) => /access(Phone|Laptop)/.test(moduleId);
    return (await super.sort(files)).sort((a, b) => isSlow(b) - isSlow(a));
  }
}

export default defineConfig({
  test: {
    // Generous, since a slow machine must not fail a test. Speed is the benchmarks' job.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    // The default leaves a core idle, which on two cores doubles the time.
    maxWorkers: '100%',
    sequence: { sequencer: SlowestFirst },
    projects: [
      project('core', 'core/test/*.test.js', SHARED_MODULES),
      project('store', 'app/test/store/*.test.js', { globalSetup: READER }),
      project('server', 'server/test/*.test.js', { ...SHARED_MODULES, globalSetup: READER }),
      project('postgres', 'server/test/*.test.js', {
        ...SHARED_MODULES,
        globalSetup: [READER, 'server/test/support/providePostgres.js'],
      }),
      project('faults', 'server/test/faults/*.test.js', { testTimeout: 600_000 }),
      project('package', 'server/test/package/*.test.js', { testTimeout: 1_200_000 }),
      project('lint', 'app/test/lint/*.test.js'),
      project('prebuild', 'app/test/prebuild/*.test.js', { hookTimeout: 600_000 }),
      project('browser', 'e2e/*.test.js', {
        ...SHARED_MODULES,
        globalSetup: 'e2e/support/requireChromium.js',
      }),
    ],
  },
});
