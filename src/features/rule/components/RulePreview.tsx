import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateCredit, type ExchangeRate } from '../../../domain/walkingRule';
import { AppText } from '../../../shared/components/AppText';
import { JarMark } from '../../../shared/components/JarMark';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { spacing } from '../../../shared/theme';
import { useUsualDaySteps } from '../hooks/useUsualDaySteps';

const PREVIEW_STEPS = 500;
const FULL_JAR_MINUTES = 45;
const NO_BREAK_SPACE = '\u00A0';

export function RulePreview({ rate }: { rate: ExchangeRate }): ReactElement {
  const { strings, formatDuration } = useI18n();
  const usualDaySteps = useUsualDaySteps();
  const { isLargeText } = useTextLayout();
  const previewMinutes = calculateCredit(PREVIEW_STEPS, rate).minutes;

  function formatEarnedTime(steps: number): string {
    return formatDuration(calculateCredit(steps, rate).minutes).replaceAll(' ', NO_BREAK_SPACE);
  }

  return (
    <View accessible aria-live="polite" style={styles.preview}>
      {!isLargeText && (
        <JarMark size={44} fillLevel={Math.min(previewMinutes / FULL_JAR_MINUTES, 1)} />
      )}
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong">
          {strings.rule.preview(PREVIEW_STEPS, formatEarnedTime(PREVIEW_STEPS))}
        </AppText>
        {usualDaySteps !== null && (
          <AppText variant="caption" color="textSecondary">
            {strings.rule.usualDay(usualDaySteps, formatEarnedTime(usualDaySteps))}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  textColumn: { flex: 1 },
});
