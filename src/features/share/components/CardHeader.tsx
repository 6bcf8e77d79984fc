import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../../domain/time';
import { JarMark } from '../../../shared/components/JarMark';
import { useI18n } from '../../../shared/hooks/useI18n';
import type { CardPalette } from '../cardPalettes';
import { CardText } from './CardText';

interface CardHeaderProps {
  date: LocalDate;
  palette: CardPalette;
  scale: number;
}

export function CardHeader({ date, palette, scale }: CardHeaderProps): ReactElement {
  const { strings, formatDate } = useI18n();
  return (
    <View style={[styles.header, { gap: 8 * scale, marginLeft: -12 * scale }]}>
      <JarMark size={72 * scale} color={palette.accent} />
      <CardText size={44 * scale} weight="bold" color={palette.text} style={styles.appName}>
        {strings.common.appName}
      </CardText>
      <CardText size={32 * scale} color={palette.secondaryText}>
        {formatDate(date, 'withYear')}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  appName: { flex: 1 },
});
