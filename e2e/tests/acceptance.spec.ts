import { getNailColor } from '../../src/data/colors';
import { expect, test } from '../support/fixtures';
import { isSameColor, readScreenPixels } from '../support/images';
import { readLedger } from '../support/ledger';

function collectDesignRequests(page) {
  const urls = [];
  page.on('request', request => request.url().includes('/designs/') && urls.push(request.url()));
  return urls;
}

test('first launch shows the empty state and a balance of 0', async ({ app }) => {
  await app.launchApp();

  await expect(app.getText('No designs yet')).toBeVisible();
  await expect(app.getText('0 designs left')).toBeVisible();
});

test('a design on a sample leaves 19 of 20 on a monthly plan', async ({ app, page }) => {
  await app.launchApp({ ledger: { plan: 'monthly' } });

  await app.createDesign();

  // The image has no role of its own: the slider describes it to screen readers.
  const image = page.getByTestId('slider-after-image').last().locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1152);
  await app.returnHome();
  await expect(app.getText('19 of 20 left this month')).toBeVisible();
});

test('the divider shows only the design at the far left and only the photo at the far right', async ({
  app,
  page,
}) => {
  // The fixed image is flat, in the chosen colour, so each pixel shows which image it belongs to.
  await app.launchApp({ ledger: { packCredits: 1 }, model: 'fixed_image' });
  await app.createDesign({ color: 'Cherry red' });
  const designColor = [...Buffer.from(getNailColor('cherry_red').hex.slice(1), 'hex')];
  async function measureDesignFraction() {
    const pixels = await readScreenPixels(page, { left: 4, top: 260, width: 382, height: 1 });
    return pixels.filter(pixel => isSameColor(pixel, designColor)).length / pixels.length;
  }
  await expect.poll(measureDesignFraction).toBeCloseTo(0.5, 1);

  await app.dragDivider(0);
  await expect.poll(measureDesignFraction).toBe(1);

  await app.dragDivider(1);
  await expect.poll(measureDesignFraction).toBe(0);
});

test('a balance of 0 opens Store and keeps the draft', async ({ app, page }) => {
  await app.launchApp();

  await app.startDesign({ shape: 'Coffin', length: 'Long', style: 'Jelly' });
  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  await app.pressButton('Back');

  await expect(page.getByLabel('Preview: Coffin, long, milky pink, jelly')).toBeVisible();
  await expect(app.getButton('Start design')).toBeEnabled();
});

test('a pack gives 10 credits, and one design leaves 9', async ({ app }) => {
  await app.launchApp({ model: 'fixed_image' });

  await app.openStore();
  await app.buyPack();
  await app.pressButton('OK');
  await app.returnHome();
  await expect(app.getText('10 pack credits')).toBeVisible();

  await app.createDesign();
  await app.returnHome();
  await expect(app.getText('9 pack credits')).toBeVisible();
});

test('an exhausted weekly plan opens Store without a generation call', async ({ app, page }) => {
  await app.launchApp({ ledger: { plan: 'weekly', planUsed: 5 } });
  const designRequests = collectDesignRequests(page);

  await app.startDesign();

  await expect(page.getByRole('heading', { name: 'Store' })).toBeVisible();
  expect(designRequests).toEqual([]);
});

test('the plan is spent before the pack', async ({ app, page }) => {
  const ledger = { plan: 'weekly', planUsed: 4, packCredits: 10 };
  await app.launchApp({ ledger, model: 'fixed_image' });

  for (const shape of ['Almond', 'Oval']) {
    await app.createDesign({ shape });
    await app.returnHome();
  }

  expect((await readLedger(page)).usage.slice(-2)).toEqual(['committed plan', 'committed pack']);
  await expect(app.getText('0 of 5 left this week')).toBeVisible();
  await expect(app.getText('9 pack credits')).toBeVisible();
});

test('a model error shows the failure and keeps the credit', async ({ app }) => {
  await app.launchApp({ ledger: { packCredits: 1 }, model: 'error' });

  await app.startDesign();

  await expect(app.getText("We couldn't make this design")).toBeVisible();
  await expect(app.getText('Nothing was charged')).toBeVisible();
  await app.returnHome();
  await expect(app.getText('1 pack credit')).toBeVisible();
});

test('starting offline shows "No connection" and charges nothing', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 10 } });
  await app.setScenario({ network: 'offline' });

  await app.startDesign();

  await expect(app.getText('No connection')).toBeVisible();
  expect(await readLedger(page)).toEqual({ packCredits: 10, usage: [] });
});

test('a denied camera shows an explanation whose button opens settings', async ({ app, page }) => {
  await app.launchApp();
  await app.setScenario({ cameraPermission: 'denied' });

  await app.pressButton('New design');
  await app.pressButton('Camera');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await app.pressButton('Open settings');

  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('the share sheet holds the images and the edited brief', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 1 }, model: 'fixed_image' });
  await app.createDesign();

  await app.pressButton('Send to nail tech');
  await page.getByRole('textbox', { name: 'Your brief' }).fill('For Saturday, <b>thin</b> tips');
  await app.pressButton('Share');

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet).toContainText('For Saturday, <b>thin</b> tips');
  await expect(shareSheet.getByRole('img')).toHaveCount(2);
  await expect(shareSheet.getByRole('img').first()).toHaveJSProperty('naturalWidth', 1152);
});

test('deleting all designs empties the Gallery and keeps the pack credits', async ({
  app,
  page,
}) => {
  await app.launchApp({ ledger: { packCredits: 10 }, model: 'fixed_image' });
  for (const shape of ['Almond', 'Oval', 'Coffin']) {
    await app.createDesign({ shape });
    await app.returnHome();
  }

  await app.pressButton('Settings');
  await app.pressButton('Delete all my designs');
  await app.pressButton('Delete all');
  await expect(app.getText('All designs deleted')).toBeVisible();

  await app.returnHome();
  await expect(app.getText('7 pack credits')).toBeVisible();
  await app.pressButton('See all');
  await expect(page.getByRole('heading', { name: 'Gallery' })).toBeVisible();
  await expect(app.getText('No designs yet')).toBeVisible();
  expect(await page.evaluate(() => window.lunulaPreview.listFileNames())).toEqual([]);
});
