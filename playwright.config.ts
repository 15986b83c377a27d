import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './e2e/support/browser';

const PORT = 8091;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: [['list'], ['json', { outputFile: 'build/e2e.json' }]],
  use: { ...phone, launchOptions, baseURL: `http://127.0.0.1:${PORT}`, actionTimeout: 15_000 },
  webServer: { command: 'node scripts/serve.mjs', env: { PORT: String(PORT) }, port: PORT },
});
