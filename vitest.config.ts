import os from 'node:os';
import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // The default leaves a core free, which on two cores means one worker.
    maxWorkers: Math.min(os.availableParallelism(), 4),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/core,apps/web,apps/server}/src/**/*.test.{ts,tsx}', 'scripts/**/*.test.ts'],
          ...timeouts,
        },
      },
      {
        test: {
          name: 'sqlite',
          include: ['apps/server/test/**/*.test.ts'],
          exclude: ['**/*.postgres.test.ts'],
          ...timeouts,
        },
      },
      {
        test: {
          name: 'postgres',
          // Files in sub-folders test the media pipeline and faults, and choose their own database.
          include: ['apps/server/test/*.test.ts'],
          exclude: ['**/*.sqlite.test.ts'],
          globalSetup: 'apps/server/test/support/postgresSetup.ts',
          ...timeouts,
        },
      },
    ],
  },
});
