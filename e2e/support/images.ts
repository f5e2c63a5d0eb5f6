import type { Page } from '@playwright/test';

import type { Rectangle, Size } from '../../src/types/geometry';

export type Pixel = [red: number, green: number, blue: number];

/** Allows for JPEG noise. */
const MAX_CHANNEL_DIFFERENCE = 24;

export function isSameColor(first: Pixel, second: Pixel): boolean {
  return first.every((value, index) => Math.abs(value - second[index]!) <= MAX_CHANNEL_DIFFERENCE);
}

/** Returns what the screen shows in `region`, row by row. The page decodes the screenshot. */
export async function readScreenPixels(page: Page, region: Rectangle): Promise<Pixel[]> {
  const { left: x, top: y, width, height } = region;
  const screenshot = await page.screenshot({ clip: { x, y, width, height } });
  const json = await page.evaluate(async base64 => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const pixels = Array.from({ length: data.length / 4 }, (_, index) => [
      ...data.subarray(index * 4, index * 4 + 3),
    ]);
    return JSON.stringify(pixels);
  }, screenshot.toString('base64'));
  return JSON.parse(json);
}

/** Returns a plain grey JPEG in the form that a file chooser takes. */
export async function createBlankJpeg(page: Page, size: Size) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#8a9097';
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, size);
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return { name: 'blank.jpg', mimeType: 'image/jpeg', buffer };
}
