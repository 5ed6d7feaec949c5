export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADIUS = { control: 8, panel: 12, hero: 24, round: 999 } as const;

export const SIZE = { touch: 48, button: 52, row: 56 } as const;

export const FONT = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;

export const TYPE = {
  display: { fontFamily: FONT.medium, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONT.medium, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT.medium, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: FONT.regular, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  tinyStrong: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
} as const;
