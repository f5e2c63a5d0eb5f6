export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radii = { sm: 12, md: 16, button: 20, card: 24, dialog: 28, pill: 999 } as const;

export const sizes = {
  screenMargin: 20,
  maxContentWidth: 600,
  maxDialogWidth: 420,
  touchTarget: 44,
  buttonHeight: 56,
} as const;
