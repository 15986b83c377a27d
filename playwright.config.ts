import { defineConfig } from '@playwright/test';

import { launchOptions, phone } from './e2e/support/browser';

// Set both, and DIST for another build, to run twice side by side.
const PORT = Number(process.env.PORT ?? 8091);
const OUTPUT = process.env.E2E_OUTPUT ?? 'build/e2e';

export default defineConfig({
  testDir: 'e2e',
  outputDir: OUTPUT,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: [['list'], ['json', { outputFile: `${OUTPUT}.json` }]],
  use: { ...phone, launchOptions, baseURL: `http://127.0.0.1:${PORT}`, actionTimeout: 15_000 },
  webServer: { command: 'node scripts/serve.mjs', env: { PORT: String(PORT) }, port: PORT },
});
