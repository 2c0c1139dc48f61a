import os from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join('test-results', path.basename(process.env.BUILD_DIR ?? 'dist')),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Math.max(2, Math.floor(os.availableParallelism() * 0.75)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, screenshot: 'only-on-failure' },
});
