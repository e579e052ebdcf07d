import type { TextStyle } from 'react-native';
import type { WineStyle } from '../domain/records/batch';

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyAlpha(color: string, alpha: number): string {
  return `${color}${Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const VIOLET = '#9436B8';

export const colors = {
  background: '#1A191B',
  sunken: '#151416',
  card: '#242327',
  elevated: '#3A383E',
  border: applyAlpha(WHITE, 0.08),
  borderStrong: applyAlpha(WHITE, 0.18),
  scrim: applyAlpha(BLACK, 0.6),
  transparent: 'transparent',
  black: BLACK,
  white: WHITE,

  text: '#FCFBFF',
  textSecondary: '#A3A1A7',
  /** Secondary text on the elevated surface. */
  textSoft: '#CFCDD3',
  placeholder: '#939197',

  primary: VIOLET,
  primaryTint: applyAlpha(VIOLET, 0.18),
  primaryOutline: applyAlpha(VIOLET, 0.45),
  accent: '#D3A2EC',

  success: '#6FE0A4',
  warning: '#F5B84A',
  danger: '#FF8A80',

  glass: '#B9B5BF',
  cork: '#C9A277',
  foil: '#432551',
  paper: '#F4ECDD',
} as const;

export const wineColors: Record<WineStyle, string> = {
  red: '#D2455F',
  white: '#EBD27A',
  rosé: '#F4A0A8',
  fruit: '#9A7BF0',
  mead: '#F0AE45',
  other: '#8FB7C9',
};

export const toneColors = {
  neutral: colors.textSoft,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
} as const;
export type Tone = keyof typeof toneColors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_GUTTER = spacing.xl;

export const radius = { tile: 12, input: 14, card: 20, hero: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 50, button: 52, header: 52, tabBar: 62 } as const;

/** From this text scale, a row drops its decoration so that long words fit. */
export const LARGE_FONT_SCALE = 1.5;

export const FLOATING_SHADOW = `0 8px 24px ${applyAlpha(BLACK, 0.45)}`;

/** PostScript names. A static font is selected by name alone, never with `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 58, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 23, lineHeight: 29, letterSpacing: -0.4 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
