import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MILESTONE_STEPS } from '../../../domain/day';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Divider } from '../../../shared/components/Divider';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { InlineButton } from './InlineButton';
import { RefreshButton } from './RefreshButton';
import { StepRing } from './StepRing';

/** With less width at a font scale of 1, the text moves below the ring. */
const MIN_TEXT_WIDTH = 96;

export function StepsCard({ onShareMilestone }: { onShareMilestone: () => void }): ReactElement {
  const { milestone } = useI18n().strings.today;
  const { fontScale } = useWindowDimensions();
  const { steps, milestoneMet } = useAppState((state) => state.today);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <StepRing steps={steps} milestoneMet={milestoneMet} />
        <View style={[styles.textColumn, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="headline" color={milestoneMet ? 'success' : 'text'}>
            {milestoneMet ? milestone.met : milestone.stepsLeft(MILESTONE_STEPS - steps)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {milestone.target(MILESTONE_STEPS)}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.actions}>
        <RefreshButton />
        {milestoneMet && (
          <InlineButton icon="share-outline" label={milestone.share} onPress={onShareMilestone} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  textColumn: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
