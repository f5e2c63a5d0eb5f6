import { getBoundingBox, getImageLayout } from './imageLayout';

const image = { width: 1000, height: 1000 };
const viewport = { width: 200, height: 400 };

test('covers the viewport when the focus fits', () => {
  const focus = { left: 450, top: 450, width: 100, height: 100 };

  expect(getImageLayout({ image, focus, viewport })).toEqual({
    left: -100,
    top: 0,
    width: 400,
    height: 400,
  });
});

test('shifts towards a focus at the edge without uncovering the viewport', () => {
  const focus = { left: 900, top: 450, width: 100, height: 100 };

  expect(getImageLayout({ image, focus, viewport }).left).toBe(-200);
});

test('scales down and centres the image when covering would crop the focus', () => {
  const focus = { left: 0, top: 400, width: 1000, height: 200 };

  expect(getImageLayout({ image, focus, viewport })).toMatchObject({ top: 100, width: 200 });
});

test('zooms in on a small focus up to maxZoom', () => {
  const focus = { left: 495, top: 495, width: 10, height: 10 };

  expect(getImageLayout({ image, focus, viewport, maxZoom: 3 }).width).toBeCloseTo(1200);
});

test('keeps the focus out of the top inset', () => {
  const focus = { left: 450, top: 0, width: 100, height: 100 };

  expect(getImageLayout({ image, focus, viewport, insets: { top: 56, bottom: 0 } }).top).toBe(56);
});

test('getBoundingBox encloses all points', () => {
  const points = [
    { x: 5, y: 40 },
    { x: 25, y: 10 },
    { x: 15, y: 30 },
  ];

  expect(getBoundingBox(points)).toEqual({ left: 5, top: 10, width: 20, height: 30 });
});
