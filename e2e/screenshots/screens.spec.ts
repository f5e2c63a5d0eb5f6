import type { AppDriver, DesignChoices } from '../support/AppDriver';
import { composeOverview } from './composeOverview';
import { test } from './fixtures';

const NAIL_CHECK_RESULT = /nails? found/;

const OVERVIEW_SCREENS = [
  '01-home',
  '04-builder-color',
  '04-builder-style',
  '05-result',
  '06-send-brief',
  '07-gallery',
];

async function finishDesign(app: AppDriver, choices: DesignChoices) {
  await app.chooseOptions(choices);
  await app.pressButton('Start design');
  await app.getDivider().waitFor();
}

test('every screen', async ({ app, page, launchApp, captureScreen }, { project }) => {
  await launchApp({ ledger: { plan: 'weekly', planUsed: 0, packCredits: 10 } });

  await app.pressButton('New design');
  await captureScreen('02-capture-hand', 'Fingers spread');
  await app.pressButton('Camera');
  await captureScreen('03-camera', 'Left hand');
  await app.pressButton('Take photo');
  await captureScreen('03-camera-review', 'Use photo');
  await app.pressButton('Close');
  await app.getOption('Foot').click();
  await captureScreen('02-capture-foot', 'Toes spread');

  await app.pressButton('Foot sample, deep skin');
  await app.chooseOptions({ color: 'Chilli', shape: 'Squoval', length: 'Short', style: 'Plain' });
  await captureScreen('04-builder-foot', NAIL_CHECK_RESULT);
  await app.pressButton('Start design');
  await captureScreen('05-result-foot', 'Send to nail tech');
  await app.returnHome();

  await app.chooseSample('Hand sample, deep skin');
  await finishDesign(app, { color: 'Lilac haze', shape: 'Coffin', length: 'Long', style: 'Ombre' });
  await app.returnHome();
  await app.chooseSample();
  await finishDesign(app, {});
  await app.returnHome();

  await app.chooseSample();
  for (const [step, option] of Object.entries({
    color: 'Cherry red',
    shape: 'Almond',
    length: 'Medium',
  })) {
    await app.getOption(option).click();
    await captureScreen(`04-builder-${step}`, NAIL_CHECK_RESULT);
    await app.pressButton('Next');
  }
  await app.getOption('Cat-eye').click();
  await captureScreen('04-builder-style', 'Start design');
  await app.pressButton(/^Nail check/);
  await captureScreen('04-nail-check', 'Free nail check');
  await app.pressButton('Keep this photo');

  await app.pressButton('Start design');
  await app.getDivider().waitFor();
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await captureScreen('05-result', 'Send to nail tech');
  await page
    .getByTestId('slider')
    .last()
    .dblclick({ position: { x: 220, y: 110 } });
  await captureScreen('05-result-zoomed', 'Send to nail tech');
  await app.pressButton('Send to nail tech');
  await captureScreen('06-send-brief', 'Your brief');
  await app.returnHome();

  await app.restartApp();
  await captureScreen('01-home', 'Recent designs');
  await app.pressButton('See all');
  await captureScreen('07-gallery', '4 designs');
  await app.pressButton('Compare');
  await page.getByRole('checkbox', { name: /cherry red/ }).click();
  await page.getByRole('checkbox', { name: /milky pink/ }).click();
  await captureScreen('07-gallery-selection', 'Pick two designs');
  await app.pressButton('Compare');
  await captureScreen('08-compare', 'On the same photo');
  await app.returnHome();

  await app.openStore();
  await app.getOption('Yearly').click();
  await captureScreen('09-store', 'Switch to Yearly');
  await app.returnHome();

  await app.pressButton('Settings');
  await captureScreen('10-settings', 'Weekly plan');
  await app.pressButton('Contact support');
  await captureScreen('11-contact-support', 'Your email');
  await app.pressButton('Back');
  await app.pressButton('Terms of use');
  await captureScreen('12-terms', 'Renewal and cancellation');
  await app.pressButton('Back');
  await app.pressButton('Privacy note');
  await captureScreen('12-privacy', 'What we keep');
  await app.pressButton('Back');
  await app.pressButton('Delete all my designs');
  await captureScreen('10-settings-delete-all', 'Delete all your designs?');

  await composeOverview(page, project.name, OVERVIEW_SCREENS);
});
