import { useWindowDimensions } from 'react-native';

/** Both thresholds apply to the window width divided by the font scale. */
const NARROW_WIDTH_THRESHOLD = 370;
const LARGE_TEXT_WIDTH_THRESHOLD = 280;

interface TextLayout {
  /** A row is too narrow for two columns of text. */
  isNarrow: boolean;
  /** Text needs the full width of a row, so components omit their decorative icons. */
  isLargeText: boolean;
}

export function useTextLayout(): TextLayout {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return {
    isNarrow: scaledWidth < NARROW_WIDTH_THRESHOLD,
    isLargeText: scaledWidth < LARGE_TEXT_WIDTH_THRESHOLD,
  };
}
