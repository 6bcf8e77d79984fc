import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { useTheme } from '../hooks/useTheme';
import { typography, type ColorName, type TextVariant } from '../theme';

const MAX_FONT_SCALE = 2;

/** Large variants scale less than body text, as the system text styles do. */
const MAX_FONT_SCALE_OVERRIDES: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  largeTitle: 1.3,
  title: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  return (
    <Text
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      maxFontSizeMultiplier={MAX_FONT_SCALE_OVERRIDES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
