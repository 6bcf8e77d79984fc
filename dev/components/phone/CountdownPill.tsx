import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MS_PER_SECOND } from '../../../src/domain/time';
import { AppText } from '../../../src/shared/components/AppText';
import { JarMark } from '../../../src/shared/components/JarMark';
import { Touchable } from '../../../src/shared/components/Touchable';
import { useTheme } from '../../../src/shared/hooks/useTheme';
import { radii, spacing } from '../../../src/shared/theme';
import { useSimulator } from '../../simulator/useSimulator';

function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / MS_PER_SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Stands in for the Live Activity and for the countdown notification. */
export function CountdownPill(): ReactElement | null {
  const simulator = useSimulator();
  const { colors } = useTheme();
  const { countdown, clock } = simulator.device;
  if (countdown.content === null) return null;
  const { endsAt, title, finishedTitle } = countdown.content;
  const remainingMs = Math.max(0, endsAt - clock.getNow());
  const remainingTime = formatRemainingTime(remainingMs);

  return (
    <Touchable
      aria-label={`${remainingMs > 0 ? title : finishedTitle}, ${remainingTime}`}
      onPress={() =>
        void simulator.runAction(() => simulator.openStridejar('stridejar://session/active'))
      }
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: colors.accentFill }]}>
        <JarMark size={16} color={colors.onFill} />
        <AppText variant="captionStrong" color="onFill">
          {remainingTime}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
