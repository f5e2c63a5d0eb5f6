import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 2;

export const typography = {
  title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.3 },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500', letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 17, fontWeight: '600', letterSpacing: -0.15 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '500', letterSpacing: -0.1 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: -0.1 },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
