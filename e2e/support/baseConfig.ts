import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '../../scripts/prerequisites.cjs';

/** Shared by the end-to-end tests, the screenshots and the benchmark. */
export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(__dirname, '../../test-results'),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
};
