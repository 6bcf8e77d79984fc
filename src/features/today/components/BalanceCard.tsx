import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_SESSION_MINUTES } from '../../../domain/session';
import { AppText } from '../../../shared/components/AppText';
import { JarMark } from '../../../shared/components/JarMark';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';
import { NextCreditRow } from './NextCreditRow';

/** From this balance, the figure fits beside the jar only in a smaller font. */
const COMPACT_FIGURE_THRESHOLD = 10_000;
/** From this balance, the caption repeats it in hours. */
const HOURS_CAPTION_THRESHOLD = 100;

export function BalanceCard({ onEditRule }: { onEditRule: () => void }): ReactElement {
  const { strings, formatDuration, formatNumber } = useI18n();
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const balanceMinutes = useAppState((state) => state.balanceMinutes);
  const { balance } = strings.today;

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={styles.card}
    >
      <View
        accessible
        role="group"
        aria-label={balance.summary(balanceMinutes)}
        style={styles.summary}
      >
        <View style={styles.textColumn}>
          <AppText variant="captionStrong" color="heroTextSecondary">
            {balance.label}
          </AppText>
          <View style={styles.figureLine}>
            <AppText
              variant={balanceMinutes < COMPACT_FIGURE_THRESHOLD ? 'figure' : 'largeTitle'}
              color="onFill"
            >
              {formatNumber(balanceMinutes)}
            </AppText>
            <AppText variant="title" color="heroAccent">
              {balance.unit}
            </AppText>
          </View>
          <AppText variant="caption" color="heroTextSecondary">
            {balanceMinutes < HOURS_CAPTION_THRESHOLD
              ? strings.common.tagline
              : balance.inHours(formatDuration(balanceMinutes))}
          </AppText>
        </View>
        {!isLargeText && (
          <JarMark
            size={100}
            color={colors.heroAccent}
            fillLevel={Math.min(balanceMinutes / MAX_SESSION_MINUTES, 1)}
          />
        )}
      </View>
      <NextCreditRow onPress={onEditRule} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingRight: spacing.xs,
  },
  textColumn: { flex: 1 },
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
