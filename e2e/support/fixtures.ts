import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Each test gets a fresh installation, and with it a user of its own on the shared server. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
