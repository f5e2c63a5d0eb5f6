import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { baseConfig } from '../support/baseConfig';
import type { DeviceOptions } from './fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

export default defineConfig<DeviceOptions>(baseConfig, {
  testDir: '.',
  outputDir: path.join(__dirname, 'output/failures'),
  timeout: 600_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: '390x844', use: PHONE },
    { name: '320x568', use: SMALL_PHONE },
    { name: 'tablet', testMatch: 'screens.spec.ts', use: { ...TABLET, deviceScaleFactor: 1 } },
    { name: 'large-text', testMatch: 'screens.spec.ts', use: { ...PHONE, fontScale: 2 } },
  ],
});
