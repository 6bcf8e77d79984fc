import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';

/** At font scale 1. With less width for the title, the amount wraps to its own line. */
const MIN_TITLE_WIDTH = 130;

interface LedgerRowProps {
  title: ReactElement;
  /** Positive for a credit and negative for a session. */
  balanceChangeMinutes: number;
  timeLabel: string;
  /** Badges beside `timeLabel`. */
  children: ReactNode;
}

export function LedgerRow({
  title,
  balanceChangeMinutes,
  timeLabel,
  children,
}: LedgerRowProps): ReactElement {
  const { strings } = useI18n();
  const { fontScale } = useWindowDimensions();
  const isCredit = balanceChangeMinutes > 0;
  const sign = isCredit ? '+' : '−';
  const amount = strings.units.minutesShort(Math.abs(balanceChangeMinutes));

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>{title}</View>
        <AppText variant="bodyStrong" color={isCredit ? 'accent' : 'text'}>
          {balanceChangeMinutes === 0 ? amount : sign + amount}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {timeLabel}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
