import { settingsSchema, type Settings } from '../../domain/settings';

export type CardTheme = Settings['shareTheme'];
export const CARD_THEMES = settingsSchema.shape.shareTheme.options;

export interface CardPalette {
  /** Gradient stops from the top left to the bottom right. */
  background: readonly [string, string, ...string[]];
  text: string;
  secondaryText: string;
  accent: string;
  tile: string;
  tileBorder: string;
  /** Drawn in translucent layers over `background`. */
  wave: string;
}

/** A card looks the same in either appearance of the app, so it does not use the app's theme. */
export const CARD_PALETTES: Record<CardTheme, CardPalette> = {
  light: {
    background: ['#FFFFFF', '#EEF6F9'],
    text: '#101A21',
    secondaryText: '#3C4C57',
    accent: '#0B6780',
    tile: '#FFFFFF',
    tileBorder: '#D5DEE4',
    wave: '#3CCBE6',
  },
  dark: {
    background: ['#141B21', '#0B1014'],
    text: '#FFFFFF',
    secondaryText: '#B9C6D0',
    accent: '#3CCBE6',
    tile: '#1A232B',
    tileBorder: '#2B3640',
    wave: '#0E7490',
  },
  vivid: {
    background: ['#07819F', '#2457D6', '#7A2BD1'],
    text: '#FFFFFF',
    secondaryText: '#F0F7FF',
    accent: '#B8F7FF',
    tile: 'rgba(9, 16, 74, 0.24)',
    tileBorder: 'rgba(255, 255, 255, 0.3)',
    wave: '#120B5C',
  },
};
