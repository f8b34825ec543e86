import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { launchOptions, phone } from './support/browser'

export default defineConfig({
  testDir: 'specs',
  testIgnore: process.env.CAPTURES_DIR ? [] : '*.captures.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.ceil(availableParallelism() * 0.75),
  // Other suites share the cores in CI, so a toast may leave before it is pressed. A retry is reported.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: Number(process.env.EXPECT_TIMEOUT_MS ?? 20_000) },
  reporter: 'list',
  use: { ...phone, launchOptions, screenshot: 'only-on-failure' },
})
