import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from './fixtures';

const OVERVIEW_WIDTH = 1200;
const JPEG_QUALITY = 84;

/** Writes the named screenshots in one row to overview.jpg. Replaces the page's content. */
export async function composeOverview(page: Page, projectName: string, names: string[]) {
  const directory = path.join(OUTPUT_DIRECTORY, projectName);
  const images = names.map(name => {
    const data = readFileSync(path.join(directory, `${name}.png`), 'base64');
    return `<img src="data:image/png;base64,${data}" style="flex: 1; min-width: 0; border-radius: 22px">`;
  });
  await page.goto('about:blank');
  await page.setViewportSize({ width: OVERVIEW_WIDTH, height: OVERVIEW_WIDTH });
  await page.setContent(
    `<!doctype html><body style="display: flex; gap: 12px; margin: 0; padding: 16px; background: #F3ECF0">${images.join('')}</body>`,
  );
  await page
    .locator('body')
    .screenshot({ path: path.join(directory, 'overview.jpg'), quality: JPEG_QUALITY });
}
