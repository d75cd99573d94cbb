import { defineConfig } from '@playwright/test'

import { browserOptions, phone } from './harness/browser'

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  tsconfig: '../server/tsconfig.json',
  globalSetup: '../server/testing/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [{ name: 'flows' }, { name: 'screenshots', testMatch: 'screenshots.ts' }],
  use: {
    ...phone,
    actionTimeout: 15_000,
    launchOptions: browserOptions,
    screenshot: 'only-on-failure'
  }
})
