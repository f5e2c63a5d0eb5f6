import type { Page } from '@playwright/test';
import path from 'node:path';

import type { Ledger, ModelScenario } from '../../dev/app/PreviewControls';
import { test as baseTest } from '../support/fixtures';

export const OUTPUT_DIRECTORY = path.join(__dirname, 'output');
/** Covers image decoding and the springs that a press starts. */
const SETTLE_DURATION_MS = 500;

export interface DeviceOptions {
  insets: { top: number; bottom: number };
  fontScale: number;
}

interface ScreenshotFixtures {
  launchApp(options?: { ledger?: Ledger; model?: ModelScenario }): Promise<void>;
  /** Waits for `visibleText`, then writes output/<project>/<name>.png. */
  captureScreen(name: string, visibleText: string | RegExp): Promise<void>;
}

/** react-native-web has no system text size, so this scales each text as a phone would. */
function scaleText(page: Page, fontScale: number) {
  return page.evaluate(scale => {
    const selector = '[dir="auto"]:not([data-scaled])';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      // The wordmark sets maxFontSizeMultiplier to 1.
      if (element.textContent !== 'Lunula') {
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      }
    }
  }, fontScale);
}

export const test = baseTest.extend<DeviceOptions & ScreenshotFixtures>({
  insets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  launchApp: async ({ app, insets, fontScale }, runTest) => {
    await runTest(options => app.launchApp({ ...options, insets, fontScale }));
  },

  captureScreen: async ({ app, page, fontScale }, runTest, { project }) => {
    await runTest(async (name, visibleText) => {
      await app.getText(visibleText).waitFor();
      await page.waitForTimeout(SETTLE_DURATION_MS);
      if (fontScale !== 1) {
        await scaleText(page, fontScale);
        await page.waitForTimeout(SETTLE_DURATION_MS);
      }
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
