import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { spacing } from '../../../shared/theme';
import { selectHasStepSource } from '../selectors';

/** Shows the steps to the next credit and the walking rule, at the bottom of the balance card. */
export function NextCreditRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { strings } = useI18n();
  const { colors } = useTheme();
  const rule = useAppState((state) => state.rule);
  const stepsToNextCredit = useAppState((state) => state.today.stepsToNextCredit);
  const hasStepSource = useAppState(selectHasStepSource);
  const { nextCredit } = strings.today;

  if (rule === null) return null;
  return (
    <Touchable
      accessibilityHint={nextCredit.editRuleHint}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.heroDivider }]}
    >
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong" color="onFill">
          {hasStepSource
            ? nextCredit.stepsLeft(stepsToNextCredit, rule.minutesPerUnit)
            : nextCredit.noStepSource}
        </AppText>
        <AppText variant="caption" color="heroTextSecondary">
          {nextCredit.rule(
            strings.rule.presets[rule.preset],
            rule.stepsPerUnit,
            rule.minutesPerUnit,
          )}
        </AppText>
      </View>
      <Icon name="options-outline" size={22} color="heroAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  textColumn: { flex: 1 },
});
