import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../../domain/statistics';
import { AppText } from '../../../shared/components/AppText';

const MAX_FONT_SIZE = 56;
const MAX_TEXT_WIDTH = 184;
const LINE_HEIGHT = 68;
const DIGIT_WIDTH_EM = 0.7;
const COLON_WIDTH_EM = 0.32;

function getWidthEm(character: string): number {
  return character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM;
}

/** Gives each character of `text` a fixed width, because Poppins has no tabular digits. */
export function CountdownDigits({ text }: { text: string }): ReactElement {
  const characters = text.split('');
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.floor(MAX_TEXT_WIDTH / sumBy(characters, getWidthEm)),
  );

  return (
    <View style={styles.row}>
      {characters.map((character, index) => (
        <AppText
          key={index}
          variant="figure"
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: LINE_HEIGHT, width: fontSize * getWidthEm(character) }}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
