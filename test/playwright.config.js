import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './support/chromium.js';

export default defineConfig({
  outputDir: '../output/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000 },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screens', testDir: 'screens' },
  ],
});
