import { defineConfig } from 'vitest/config';

// Kept out of `npm test`, because each install may have to compile SQLite.
export default defineConfig({ test: { include: ['test/install.test.ts'], testTimeout: 30 * 60_000 } });
