import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/shared/components/AppText';
import { ProgressBar } from '../../../src/shared/components/ProgressBar';
import { Touchable } from '../../../src/shared/components/Touchable';
import { spacing } from '../../../src/shared/theme';
import { useSimulator } from '../../simulator/useSimulator';

/** Renders the saved snapshot as the native widgets do. */
export function HomeWidget(): ReactElement {
  const simulator = useSimulator();
  const { snapshot } = simulator.device.widget;
  if (snapshot === null) return <AppText color="textSecondary">Nothing saved yet.</AppText>;
  const hasDayEnded = simulator.device.clock.getNow() >= snapshot.endAt;
  const text = hasDayEnded ? snapshot.textAfterDayEnd : snapshot.text;

  return (
    <Touchable
      testID="widget"
      onPress={() => void simulator.runAction(() => simulator.openStridejar('stridejar://today'))}
      style={styles.widget}
    >
      <View style={styles.figures}>
        <View>
          <AppText variant="title">{text.steps}</AppText>
          <AppText variant="caption" color="textSecondary">
            {text.stepsLabel}
          </AppText>
        </View>
        <View>
          <AppText variant="title" color="accent" align="right">
            {text.balance}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="right">
            {text.balanceLabel}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label={text.milestone}
        progress={hasDayEnded ? 0 : snapshot.milestoneProgress}
        tone={snapshot.milestoneMet ? 'success' : 'accent'}
      />
      <AppText variant="caption" color="textSecondary">
        {text.milestone}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  widget: { gap: spacing.sm },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
