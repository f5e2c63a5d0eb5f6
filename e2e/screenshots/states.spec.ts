import { createBlankJpeg } from '../support/images';
import { test } from './fixtures';

const WITH_CREDITS = { ledger: { packCredits: 10 } };
/** A keyboard takes about this fraction of a phone's height. */
const KEYBOARD_HEIGHT_RATIO = 0.42;

test('first launch and connection states', async ({ app, launchApp, captureScreen }) => {
  await launchApp();
  await captureScreen('home-first-launch', 'No designs yet');
  await app.pressButton('Settings');
  await captureScreen('settings-no-plan', 'No plan');
  await app.returnHome();
  await app.pressButton('See all');
  await captureScreen('gallery-empty', /^Every look you try/);
  await app.returnHome();

  await app.setScenario({ network: 'server_down' });
  await app.restartApp();
  await captureScreen('home-server-down', /can't reach Lunula/);
  await app.setScenario({ network: 'offline' });
  await app.startDesign();
  await captureScreen('builder-offline', 'No connection');
  await app.restartApp();
  await captureScreen('home-offline-with-draft', 'Continue your design');
});

test('capture states', async ({ app, page, launchApp, captureScreen }) => {
  await launchApp();
  await app.pressButton('New design');
  await app.chooseFile(await createBlankJpeg(page, { width: 400, height: 300 }));
  await captureScreen('capture-too-small', 'This photo is too small');
  await app.pressButton('OK');

  await app.chooseFile(await createBlankJpeg(page, { width: 900, height: 1200 }));
  await captureScreen('builder-no-nails', 'No nails found');
  await app.pressButton(/^Nail check/);
  await captureScreen('nail-check-no-nails', 'Free nail check');
  await app.pressButton('Retake photo');

  await app.setScenario({ cameraPermission: 'denied' });
  await app.pressButton('Camera');
  await captureScreen('capture-camera-denied', 'Camera access is off');

  await app.setScenario({
    cameraPermission: 'granted',
    cameraView: 'failing',
    libraryPermission: 'blocked',
  });
  await app.restartApp();
  await app.pressButton('New design');
  await captureScreen('capture-library-blocked', /library access is off/);
  await app.pressButton('Camera');
  await captureScreen('camera-failed', "The camera didn't start");
  await app.pressButton('Close');

  await app.setScenario({ cameraView: 'render_error' });
  await app.pressButton('Camera');
  await captureScreen('render-error', 'Back to Home');
});

test('nail check in progress', async ({ app, page, launchApp, captureScreen }) => {
  await launchApp();
  // A route that is never fulfilled keeps the request pending.
  await page.route('**/photos/detect-nails', () => {});
  await app.chooseSample();
  await captureScreen('builder-checking', 'Checking…');
  await page.getByRole('tab', { name: 'Style' }).click();
  await captureScreen('builder-incomplete', 'Pick a colour');
});

test('generation states', async ({ app, launchApp, captureScreen }) => {
  await launchApp({ ...WITH_CREDITS, model: 'slow' });
  await app.startDesign();
  await captureScreen('generating', 'Painting your nails');
  await app.pressButton('Cancel');
  await captureScreen('generating-cancelled', 'Nothing was charged');

  await app.pressButton('Retry');
  await app.getText('Painting your nails').waitFor();
  await app.restartApp();
  await app.pressButton(/Not finished$/);
  await captureScreen('generating-interrupted', 'This design was interrupted');

  await app.setScenario({ network: 'generation_timeout' });
  await app.pressButton('Retry');
  await captureScreen('generating-timeout', 'That took too long');

  await app.setScenario({ network: 'online' });
  await app.setModelScenario('error');
  await app.pressButton('Retry');
  await captureScreen('generating-server-error', "We couldn't make this design");

  await app.setModelScenario('no_nails');
  await app.pressButton('Retry');
  await captureScreen('generating-no-nails', "We couldn't find nails in this photo");

  await app.setModelScenario('refusal');
  await app.pressButton('Choose another photo');
  await app.pressButton('Hand sample, deep skin');
  await app.pressButton('Start design');
  await captureScreen('generating-refused', "We can't use this photo");

  await app.restartApp();
  await app.pressButton('See all');
  await captureScreen('gallery-failed-designs', 'Not finished');
  await app.returnHome();

  await app.setModelScenario('real');
  await app.setScenario({ network: 'lost_response' });
  await app.startDesign({ shape: 'Oval' });
  await captureScreen('generating-refund-pending', 'Confirming your credit');
});

test('result and gallery states', async ({ app, page, launchApp, captureScreen }) => {
  await launchApp(WITH_CREDITS);
  await app.createDesign();
  await app.pressButton('Save to photos');
  await captureScreen('result-saved', 'Saved to your photos');

  await app.setScenario({ savePermission: 'denied' });
  await app.pressButton('Save to photos');
  await captureScreen('result-save-denied', 'Allow saving to photos');
  await app.pressButton('Not now');

  await app.pressButton('Delete');
  await captureScreen('result-delete', 'Delete this design?');
  await app.pressButton('Cancel');

  await app.pressButton('Send to nail tech');
  await page.getByRole('textbox', { name: 'Your brief' }).focus();
  const viewport = page.viewportSize()!;
  await page.setViewportSize({
    ...viewport,
    height: Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO)),
  });
  await captureScreen('send-brief-keyboard', 'Your brief');
  await page.setViewportSize(viewport);

  await page.evaluate(() => window.lunulaPreview.deleteFiles('design-'));
  await app.restartApp();
  await app.pressButton('See all');
  await captureScreen('gallery-missing-image', 'Image missing');
  await page.getByRole('tab', { name: 'Foot' }).click();
  await captureScreen('gallery-empty-filter', 'No foot designs yet');
  await page.getByRole('tab', { name: 'All' }).click();
  await app.pressButton(/^Almond, medium/);
  await captureScreen('result-missing-image', 'Restore design');

  await app.setScenario({ storage: 'full' });
  await app.pressButton('Restore design');
  await captureScreen('storage-full', 'Your phone is full');
});

test('store states', async ({ app, launchApp, captureScreen }) => {
  await launchApp();
  await app.startDesign();
  await captureScreen('store-zero-balance', 'Add credits to start your design');
  await app.pressButton('Restore purchases');
  await captureScreen('store-nothing-to-restore', 'Nothing to restore');
  await app.pressButton('OK');

  await app.setScenario({ purchase: 'cancel' });
  await app.buyPack();
  await captureScreen('store-purchase-cancelled', /^Purchase cancelled/);

  await app.setScenario({ purchase: 'fail' });
  await app.buyPack();
  await captureScreen('store-purchase-failed', "The purchase didn't go through");
  await app.pressButton('OK');

  await app.setScenario({ purchase: 'pending' });
  await app.buyPack();
  await captureScreen('store-purchase-pending', 'Purchase pending');

  await app.setScenario({ purchase: 'store_loading' });
  await app.restartApp();
  await app.openStore();
  await captureScreen('store-loading', 'Premium plans');

  await app.setScenario({ purchase: 'store_unavailable' });
  await app.restartApp();
  await app.openStore();
  await captureScreen('store-unavailable', "The store isn't available");

  await app.setScenario({ purchase: 'succeed' });
  await app.pressButton('Retry');
  await app.pressButton('Start Monthly');
  await captureScreen('store-purchased', 'Your Monthly plan is active');
});

test('support states', async ({ app, page, launchApp, captureScreen }) => {
  await launchApp();
  await app.pressButton('Settings');
  await app.pressButton('Contact support');
  await app.pressButton('Send message');
  await captureScreen('support-invalid', /^Enter an email address/);

  await page.getByRole('textbox', { name: 'Your email' }).fill('planner@example.com');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('How do I move my pack to a new phone?');
  await app.pressButton('Back');
  await captureScreen('support-discard', 'Discard this message?');
  await app.pressButton('Keep writing');
  await app.pressButton('Send message');
  await captureScreen('support-sent', 'Message sent');
});

for (const state of ['loading', 'load-failed'] as const) {
  test(`stored designs: ${state}`, async ({ app, page, launchApp, captureScreen }) => {
    await launchApp();
    // AsyncStorage opens its IndexedDB database by this name. The request fails or never settles.
    await page.addInitScript(shouldFail => {
      const openDatabase = indexedDB.open.bind(indexedDB);
      indexedDB.open = (name, version) => {
        if (name !== 'lunula') {
          return openDatabase(name, version);
        }
        if (shouldFail) {
          throw new Error(`Opening name=${name} is disabled for this screenshot`);
        }
        return Object.create(IDBOpenDBRequest.prototype, { addEventListener: { value: () => {} } });
      };
    }, state === 'load-failed');
    await app.restartApp();
    await captureScreen(`home-${state}`, 'New design');
    await app.pressButton('See all');
    await captureScreen(`gallery-${state}`, 'Gallery');
  });
}
