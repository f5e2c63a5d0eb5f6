import { getContrast, mix, parseToRgba, rgba } from 'color2k';

import { TAG_TONES } from '../components/ui/Tag/tagTones';
import { colors, gradients, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function compositeColor(foreground: string, background: string): string {
  const [red, green, blue, alpha] = parseToRgba(foreground);
  return mix(background, rgba(red, green, blue, 1), alpha);
}

function compositeOverEach(foreground: string, backgrounds: string[]): string[] {
  return backgrounds.map(background => compositeColor(foreground, background));
}

const DARK_SURFACES = [...gradients.screen.colors, ...gradients.panel.colors];
const EXTREME_PHOTOS = [colors.white, colors.black];
const LIGHT_TEXT: ColorName[] = ['text', 'textSecondary', 'plum', 'gold', 'danger'];

const SURFACES: [surface: string, backgrounds: string[], textColors: ColorName[]][] = [
  ['the screen and panels', DARK_SURFACES, LIGHT_TEXT],
  ['a card', compositeOverEach(colors.card, DARK_SURFACES), LIGHT_TEXT],
  [
    'a field',
    compositeOverEach(colors.inset, DARK_SURFACES),
    ['text', 'textSecondary', 'placeholder'],
  ],
  ['a scrim over any photo', compositeOverEach(colors.scrim, EXTREME_PHOTOS), ['text', 'gold']],
  ['a button', [...gradients.primary.colors, ...gradients.danger.colors], ['text']],
  ['a tile', [...gradients.tile.colors, colors.white], ['ink', 'inkSecondary']],
  ...Object.entries(TAG_TONES).map(([tone, { background, text }]): (typeof SURFACES)[number] => [
    `the ${tone} tag`,
    compositeOverEach(colors[background], EXTREME_PHOTOS),
    [text],
  ]),
];

describe.each(SURFACES)('text on %s', (_surface, backgrounds, textColors) => {
  test.each(textColors)('in %s has a contrast of at least 4.5', textColor => {
    const contrasts = backgrounds.map(background => getContrast(colors[textColor], background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
