import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateCredit, type ExchangeRate } from '../../../domain/walkingRule';
import { AppText } from '../../../shared/components/AppText';
import { JarMark } from '../../../shared/components/JarMark';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { useUsualDaySteps } from '../hooks/useUsualDaySteps';

const PREVIEW_STEPS = 500;
const FULL_JAR_MINUTES = 45;

export function RulePreview({ rate }: { rate: ExchangeRate }): ReactElement {
  const { strings, formatDuration } = useI18n();
  const usualDaySteps = useUsualDaySteps();
  const previewMinutes = calculateCredit(PREVIEW_STEPS, rate).minutes;

  return (
    <View accessible aria-live="polite" style={styles.preview}>
      <JarMark size={44} fillLevel={Math.min(previewMinutes / FULL_JAR_MINUTES, 1)} />
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong">
          {strings.rule.preview(PREVIEW_STEPS, formatDuration(previewMinutes))}
        </AppText>
        {usualDaySteps !== null && (
          <AppText variant="caption" color="textSecondary">
            {strings.rule.usualDay(
              usualDaySteps,
              formatDuration(calculateCredit(usualDaySteps, rate).minutes),
            )}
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
