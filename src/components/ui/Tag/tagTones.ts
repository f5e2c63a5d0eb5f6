import type { ColorName } from '../../../theme';

export const TAG_TONES = {
  trend: { background: 'gold', text: 'ink' },
  bridal: { background: 'indigo', text: 'text' },
  success: { background: 'success', text: 'ink' },
  warning: { background: 'danger', text: 'ink' },
  light: { background: 'white', text: 'indigo' },
  overlay: { background: 'scrim', text: 'text' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;
