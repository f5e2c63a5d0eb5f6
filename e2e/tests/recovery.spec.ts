import { expect, test } from '../support/fixtures';
import { readLedger } from '../support/ledger';

test('a kill during generation returns the credit at the next launch', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 1 }, model: 'slow' });
  await app.startDesign();
  await expect.poll(async () => (await readLedger(page)).usage).toEqual(['reserved pack']);

  await app.restartApp();

  await expect(app.getButton(/Not finished$/)).toBeVisible();
  await expect(app.getText('1 pack credit')).toBeVisible();
  expect(await readLedger(page)).toEqual({ packCredits: 1, usage: ['refunded pack'] });
});

test('a kill after the charge delivers the design at the next launch', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 1 }, model: 'fixed_image' });
  await app.setScenario({ network: 'lost_response' });
  await app.startDesign();
  await expect(app.getText('Confirming your credit')).toBeVisible();
  await app.restartApp();

  await app.setScenario({ network: 'online' });
  await app.restartApp();

  await app.pressButton('Almond, medium, milky pink, French tip');
  await expect(app.getDivider()).toBeVisible();
  expect(await readLedger(page)).toEqual({ packCredits: 0, usage: ['committed pack'] });
});

test('a cancel returns the credit, and a retry costs one', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 2 }, model: 'slow' });
  await app.startDesign();

  await app.pressButton('Cancel');
  await expect(app.getText('Nothing was charged')).toBeVisible();
  await app.setModelScenario('fixed_image');
  await app.pressButton('Retry');

  await expect(app.getDivider()).toBeVisible();
  expect(await readLedger(page)).toEqual({ packCredits: 1, usage: ['committed pack'] });
});

test('a double tap on Start makes one design', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 10 }, model: 'fixed_image' });
  await app.chooseSample();
  await app.chooseOptions();

  await app.getButton('Start design').dblclick();

  await expect(app.getDivider()).toBeVisible();
  expect(await readLedger(page)).toEqual({ packCredits: 9, usage: ['committed pack'] });
});

test('a kill between payment and the server grants the pack once', async ({ app, page }) => {
  await app.launchApp();
  await page.route('**/purchases', route => route.abort());
  await app.openStore();
  await app.buyPack();
  await expect(app.getText('Payment received')).toBeVisible();
  await app.restartApp();
  expect((await readLedger(page)).packCredits).toBe(0);

  await page.unrouteAll();
  await app.restartApp();

  await expect(app.getText('10 pack credits')).toBeVisible();
  expect((await readLedger(page)).packCredits).toBe(10);
});

test('a restore after a reinstall returns the unspent credits only', async ({ app, page }) => {
  await app.launchApp({ model: 'fixed_image' });
  await app.openStore();
  await app.buyPack();
  await app.pressButton('OK');
  await app.returnHome();
  await app.createDesign();
  await page.evaluate(() => window.lunulaPreview.uninstallApp());
  await app.launchApp();

  await app.openStore();
  await app.pressButton('Restore purchases');
  await app.pressButton('OK');

  await app.returnHome();
  await expect(app.getText('9 pack credits')).toBeVisible();
});

test('a change on the server reaches the open app through the socket', async ({ app, page }) => {
  await app.launchApp({ ledger: { plan: 'weekly' } });
  await expect(app.getText('5 of 5 left this week')).toBeVisible();

  await page.evaluate(() => window.lunulaPreview.sendSubscriptionEvent('refund'));

  await expect(app.getText('0 designs left')).toBeVisible();
});
