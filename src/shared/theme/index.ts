import type { TextStyle } from 'react-native';

/** The balance card is dark in both themes. */
const heroColors = {
  heroStart: '#0D5266',
  heroEnd: '#0A2B37',
  heroAccent: '#5FDDF5',
  heroTextSecondary: '#B9DEE8',
  heroDivider: '#FFFFFF24',
};

const lightColors = {
  ...heroColors,
  background: '#F3F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E7EDF1',
  border: '#D5DEE4',
  /** The outline of an unchecked control, which needs a contrast of 3:1. */
  controlBorder: '#7B8B97',
  text: '#101A21',
  textSecondary: '#4F606C',
  /** The background of `onFill` text. */
  accentFill: '#0E7490',
  dangerFill: '#B42323',
  onFill: '#FFFFFF',
  accent: '#0B6780',
  accentTint: '#E0F1F5',
  success: '#146C3A',
  successTint: '#E1F3E8',
  warning: '#855400',
  warningTint: '#FCF1DA',
  danger: '#B42323',
  dangerTint: '#FCE9E7',
  scrim: '#0B101499',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

/** A color that has a matching `…Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...heroColors,
    background: '#0B1014',
    surface: '#141B21',
    surfaceRaised: '#1F2830',
    border: '#2B3640',
    controlBorder: '#667683',
    text: '#E7EEF3',
    textSecondary: '#97A5B1',
    accentFill: '#0E7490',
    dangerFill: '#B42323',
    onFill: '#FFFFFF',
    accent: '#3CCBE6',
    accentTint: '#112D36',
    success: '#43D18B',
    successTint: '#132E24',
    warning: '#F5B841',
    warningTint: '#2F2715',
    danger: '#FF8078',
    dangerTint: '#351D1E',
    scrim: '#000000B3',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;

export const fonts = {
  regular: 'Poppins_400Regular',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 56 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 30 },
  headline: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
