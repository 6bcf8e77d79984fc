export const CARD_FORMATS = ['square', 'story'] as const;
export type CardFormat = (typeof CARD_FORMATS)[number];

export const CARD_WIDTH_PX = 1080;
export const CARD_HEIGHTS_PX: Record<CardFormat, number> = { square: 1080, story: 1920 };
export const CARD_MARGIN_PX = 72;
export const CARD_CONTENT_WIDTH_PX = CARD_WIDTH_PX - 2 * CARD_MARGIN_PX;

/** The advance width of the widest Poppins Bold digit, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.68;

/** Returns the largest font size up to `maxFontSize` at which the number `value` fits `width`. */
export function fitFontSize(value: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(width / (value.length * DIGIT_WIDTH_EM)));
}
