export const colors = {
  background: '#1E0838',
  backdrop: 'rgba(12, 2, 24, 0.78)',
  card: 'rgba(255, 255, 255, 0.08)',
  inset: 'rgba(18, 3, 36, 0.55)',
  /** Behind text and icons that lie on a photo. */
  scrim: 'rgba(30, 8, 56, 0.84)',
  border: 'rgba(221, 160, 221, 0.2)',
  borderStrong: 'rgba(221, 160, 221, 0.55)',
  gloss: 'rgba(255, 255, 255, 0.28)',

  text: '#FFFFFF',
  textSecondary: '#E3D0F0',
  placeholder: '#B9A2CC',
  plum: '#E6B3E6',
  highlight: '#FFA3E6',
  accent: '#8E2DE2',
  indigo: '#4B0082',
  gold: '#FFD76A',
  goldBorder: 'rgba(255, 215, 106, 0.5)',
  success: '#9BF0C4',
  danger: '#FFB0BD',
  white: '#FFFFFF',
  black: '#000000',

  /** Neutral surfaces, on which polish colours read true. */
  tile: '#F8F0EA',
  paper: '#FDF8F4',
  paperBorder: '#E7DCDD',
  ink: '#24093F',
  inkSecondary: '#654A7A',
} as const;

export type ColorName = keyof typeof colors;

export interface Gradient {
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
}

const HORIZONTAL = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

const DIAGONAL = { start: { x: 0.15, y: 0 }, end: { x: 0.85, y: 1 } };

export const gradients = {
  screen: { colors: [colors.background, colors.indigo, '#6A0D6E'], ...DIAGONAL },
  panel: { colors: ['#23083F', '#3A0768'], ...DIAGONAL },
  primary: { colors: [colors.accent, '#B8309F'], ...HORIZONTAL },
  danger: { colors: ['#B3174A', '#CF2A4B'], ...HORIZONTAL },

  tile: { colors: [colors.paper, '#EFDFD5'], ...DIAGONAL },
  gloss: {
    colors: ['rgba(255, 255, 255, 0)', colors.gloss, 'rgba(255, 255, 255, 0)'],
    ...HORIZONTAL,
  },
  progress: {
    colors: ['rgba(255, 163, 230, 0)', colors.highlight, 'rgba(255, 163, 230, 0)'],
    ...HORIZONTAL,
  },
} satisfies Record<string, Gradient>;

export type GradientName = keyof typeof gradients;

/** Values for `boxShadow`, which renders alike on iOS and Android. */
export const shadows = {
  button: '0 8px 20px rgba(184, 48, 159, 0.35)',
  glow: '0 0 32px rgba(142, 45, 226, 0.5)',
  card: '0 18px 28px rgba(142, 45, 226, 0.3)',
  selection: '0 0 14px rgba(255, 163, 230, 0.5)',
  floating: '0 4px 14px rgba(18, 3, 36, 0.35)',
} as const;
