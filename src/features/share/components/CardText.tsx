import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { fonts } from '../../../shared/theme';

const LINE_HEIGHT_EM = 1.3;

interface CardTextProps extends TextProps {
  size: number;
  color: string;
  weight?: keyof typeof fonts;
}

/** Ignores the system text size, because the image has fixed dimensions. */
export function CardText({
  size,
  color,
  weight = 'regular',
  style,
  ...textProps
}: CardTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily: fonts[weight], fontSize: size, lineHeight: size * LINE_HEIGHT_EM, color },
        style,
      ]}
      {...textProps}
    />
  );
}
