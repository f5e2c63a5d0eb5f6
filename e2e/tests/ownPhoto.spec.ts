import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { SAMPLES_DIRECTORY } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { createBlankJpeg, isSameColor, readScreenPixels } from '../support/images';
import { readLedger } from '../support/ledger';

const HAND_PHOTO_PATH = path.join(SAMPLES_DIRECTORY, 'hand_deep.jpg');
const IMAGE_REGION = { left: 30, top: 130, width: 330, height: 400 };

/** A JPEG APP1 segment whose one EXIF tag is Orientation=6: rotate 90° clockwise. */
const EXIF_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

test('a design on a photo from disk recolours the nails for one pack credit', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.openStore();
  await app.buyPack();
  await app.pressButton('OK');
  expect(await readLedger(page)).toEqual({ packCredits: 10, usage: [] });
  await app.returnHome();

  await app.pressButton('New design');
  await app.chooseFile(HAND_PHOTO_PATH);
  await expect(app.getText(/[1-5] nails? found/)).toBeVisible();
  await app.chooseOptions({ color: 'Cherry red', length: 'Long', style: 'Plain' });
  await app.pressButton('Start design');

  await app.dragDivider(1);
  const photoPixels = await readScreenPixels(page, IMAGE_REGION);
  await app.dragDivider(0);
  const designPixels = await readScreenPixels(page, IMAGE_REGION);
  const changedPixels = designPixels.filter(
    (pixel, index) => !isSameColor(pixel, photoPixels[index]),
  );
  const redPixels = changedPixels.filter(([red, green]) => red > 2 * green);
  expect(redPixels.length / designPixels.length).toBeGreaterThan(0.003);
  expect(changedPixels.length / designPixels.length).toBeLessThan(0.25);
  expect(await readLedger(page)).toEqual({ packCredits: 9, usage: ['committed pack'] });
});

test('a photo without nails costs nothing', async ({ app, page }) => {
  await app.launchApp({ ledger: { packCredits: 10 } });
  await app.pressButton('New design');
  await app.chooseFile(await createBlankJpeg(page, { width: 900, height: 1200 }));
  await app.chooseOptions();

  await app.pressButton('Start design');

  await expect(
    page.getByRole('heading', { name: "We couldn't find nails in this photo" }),
  ).toBeVisible();
  await expect(app.getText('Nothing was charged')).toBeVisible();
  expect(await readLedger(page)).toEqual({ packCredits: 10, usage: ['refunded pack'] });
});

test('a file that is not an image is refused', async ({ app }) => {
  await app.launchApp();
  await app.pressButton('New design');

  await app.chooseFile({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') });

  await expect(app.getText("The file isn't an image")).toBeVisible();
});

test('a photo under 512 px on its short side is refused', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('New design');

  await app.chooseFile(await createBlankJpeg(page, { width: 511, height: 900 }));

  await expect(app.getText('This photo is too small')).toBeVisible();
});

test("a photo's EXIF rotation is applied", async ({ app, page }) => {
  await app.launchApp({ model: 'fixed_image' });
  await app.pressButton('New design');
  const jpeg = await readFile(HAND_PHOTO_PATH);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  const response = page.waitForResponse('**/photos/detect-nails');

  await app.chooseFile({ name: 'rotated.jpg', mimeType: 'image/jpeg', buffer });

  expect(await (await response).json()).toMatchObject({ width: 1536, height: 1152 });
});
