// Renders the launcher icons and the launch screen's mark: node scripts/native/renderIcons.mjs
import { fileURLToPath, URL } from 'node:url';

import { chromium } from '@playwright/test';
import which from 'which';

const ROOT_URL = new URL('../../', import.meta.url);
const IOS_ASSETS = 'ios/Lunula/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 192;

// The paths of src/assets/icons/LogoMark.tsx, in its 60 by 100 box.
const NAIL = 'M30 0C44 0 60 38 60 70 60 90 48 100 30 100S0 90 0 70C0 38 16 0 30 0Z';
const CRESCENT = 'M27 55a17.5 17.5 0 1 0 20.5 20A14.5 14.5 0 0 1 27 55Z';
const HIGHLIGHT = 'M24 14C17 24 12 38 11 50c4-11 9-24 15-34Z';

const DEFINITIONS = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#1E0838"/><stop offset=".5" stop-color="#4B0082"/>
    <stop offset="1" stop-color="#6A0D6E"/>
  </linearGradient>
  <linearGradient id="polish" x1=".2" x2=".8" y2="1">
    <stop stop-color="#FFB3DE"/><stop offset=".45" stop-color="#E055C3"/>
    <stop offset="1" stop-color="#8E2DE2"/>
  </linearGradient>
  <filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="9"/></filter>`;

const MARK = `
  <path d="${NAIL}" fill="#E055C3" opacity=".45" filter="url(#glow)"/>
  <path d="${NAIL}" fill="url(#polish)"/>
  <path d="${CRESCENT}" fill="#FFF"/>
  <path d="${HIGHLIGHT}" fill="#FFF" opacity=".75"/>`;
const MONOCHROME_MARK = `<path d="${NAIL}${CRESCENT}${HIGHLIGHT}" fill-rule="evenodd"/>`;

/** Centres `mark` on the 108-unit canvas of an adaptive icon, whose safe zone is 66 units wide. */
function centerMark(mark, height) {
  return `<g transform="translate(54 53) scale(${height / 100}) translate(-30 -50)">${mark}</g>`;
}

const FOREGROUND = centerMark(MARK, 50);
const MONOCHROME = centerMark(MONOCHROME_MARK, 50);
const SQUARE_ICON = `<rect width="108" height="108" fill="url(#background)"/>${centerMark(MARK, 76)}`;
const ROUND_ICON = `<circle cx="54" cy="54" r="50" fill="url(#background)"/>${centerMark(MARK, 66)}`;

const IMAGES = [
  // App Store Connect refuses an icon that has an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    content: SQUARE_ICON,
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    size: LAUNCH_MARK_POINTS * scale,
    content: FOREGROUND,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const prefix = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    return [
      { path: `${prefix}.png`, size: 48 * scale, content: ROUND_ICON },
      { path: `${prefix}_foreground.png`, size: 108 * scale, content: FOREGROUND },
      { path: `${prefix}_monochrome.png`, size: 108 * scale, content: MONOCHROME },
    ];
  }),
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
try {
  const page = await browser.newPage();
  for (const { path, size, content, isOpaque } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0">
        <svg viewBox="0 0 108 108" style="display: block"><defs>${DEFINITIONS}</defs>${content}</svg>
      </body>`);
    await page.screenshot({
      path: fileURLToPath(new URL(path, ROOT_URL)),
      omitBackground: !isOpaque,
    });
  }
} finally {
  await browser.close();
}
