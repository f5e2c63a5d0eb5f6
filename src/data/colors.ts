import colorNames from '../localization/locales/en.colors.json';

export const COLOR_FAMILIES = ['neutral', 'pink', 'nude', 'red', 'other'] as const;

export type ColorFamily = (typeof COLOR_FAMILIES)[number];
export type ColorId = keyof typeof colorNames;

export interface NailColor {
  /** Stored in designs, so an id is never removed or renamed. */
  id: ColorId;
  /** The English name, which the API receives. Screens translate `id` instead. */
  name: string;
  hex: string;
  family: ColorFamily;
  trend: boolean;
}

const COLOR_DEFINITIONS: readonly Omit<NailColor, 'name'>[] = [
  { id: 'milky_white', hex: '#F4EDE6', family: 'neutral', trend: true },
  { id: 'pure_white', hex: '#FBFAF8', family: 'neutral', trend: false },
  { id: 'ivory', hex: '#F1E6D0', family: 'neutral', trend: false },
  { id: 'pearl', hex: '#E9E2E4', family: 'neutral', trend: false },
  { id: 'oat_milk', hex: '#E2D3BF', family: 'neutral', trend: false },
  { id: 'dove_grey', hex: '#B9B4B6', family: 'neutral', trend: false },
  { id: 'greige', hex: '#A99C92', family: 'neutral', trend: false },
  { id: 'onyx', hex: '#1B191E', family: 'neutral', trend: false },
  { id: 'milky_pink', hex: '#F2BFC7', family: 'pink', trend: true },
  { id: 'rosewater', hex: '#E59CA8', family: 'pink', trend: true },
  { id: 'ballet_slipper', hex: '#F6D5D8', family: 'pink', trend: false },
  { id: 'bubblegum', hex: '#F58FB8', family: 'pink', trend: false },
  { id: 'dusty_rose', hex: '#C4808A', family: 'pink', trend: false },
  { id: 'coral_pink', hex: '#F77F7C', family: 'pink', trend: false },
  { id: 'hot_pink', hex: '#E8327C', family: 'pink', trend: true },
  { id: 'fuchsia', hex: '#C2187A', family: 'pink', trend: false },
  { id: 'bare', hex: '#E8C4B0', family: 'nude', trend: false },
  { id: 'peach_nude', hex: '#EDB79B', family: 'nude', trend: false },
  { id: 'rosy_beige', hex: '#D3A294', family: 'nude', trend: false },
  { id: 'latte', hex: '#C39576', family: 'nude', trend: true },
  { id: 'caramel', hex: '#AE7346', family: 'nude', trend: false },
  { id: 'cinnamon', hex: '#96573C', family: 'nude', trend: false },
  { id: 'mocha', hex: '#7B4E3B', family: 'nude', trend: true },
  { id: 'espresso', hex: '#43291F', family: 'nude', trend: false },
  { id: 'chilli', hex: '#DE2F23', family: 'red', trend: true },
  { id: 'classic_red', hex: '#C8102E', family: 'red', trend: false },
  { id: 'cherry_red', hex: '#B0122F', family: 'red', trend: true },
  { id: 'raspberry', hex: '#B51F52', family: 'red', trend: false },
  { id: 'brick', hex: '#9E3A2B', family: 'red', trend: false },
  { id: 'ruby', hex: '#8E0F2B', family: 'red', trend: false },
  { id: 'bordeaux', hex: '#6B0F24', family: 'red', trend: true },
  { id: 'black_cherry', hex: '#420A1A', family: 'red', trend: false },
  { id: 'butter', hex: '#F2DC94', family: 'other', trend: true },
  { id: 'apricot', hex: '#F7A861', family: 'other', trend: false },
  { id: 'champagne', hex: '#D9BE8C', family: 'other', trend: false },
  { id: 'matcha', hex: '#A3B57A', family: 'other', trend: false },
  { id: 'mint', hex: '#AEDFCB', family: 'other', trend: false },
  { id: 'emerald', hex: '#0E6B4F', family: 'other', trend: false },
  { id: 'baby_blue', hex: '#AECDEB', family: 'other', trend: false },
  { id: 'cobalt', hex: '#1F47B8', family: 'other', trend: false },
  { id: 'midnight', hex: '#18234A', family: 'other', trend: false },
  { id: 'lilac_haze', hex: '#B79CE0', family: 'other', trend: true },
  { id: 'violet', hex: '#7440B5', family: 'other', trend: false },
  { id: 'deep_plum', hex: '#5C1745', family: 'other', trend: true },
];

export const NAIL_COLORS: readonly NailColor[] = COLOR_DEFINITIONS.map(color => ({
  ...color,
  name: colorNames[color.id],
}));

export function getNailColor(colorId: string): NailColor {
  const color = NAIL_COLORS.find(({ id }) => id === colorId);
  if (!color) {
    throw new Error(`colorId "${colorId}" is not in NAIL_COLORS`);
  }
  return color;
}
