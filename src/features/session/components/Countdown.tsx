import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { ProgressRing } from '../../../shared/components/ProgressRing';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useRemainingSeconds } from '../../../shared/hooks/useRemainingSeconds';
import { spacing } from '../../../shared/theme';
import { formatCountdown, SECONDS_PER_MINUTE } from '../countdown';
import { CountdownDigits } from './CountdownDigits';

/** The ring has a fixed size, which limits the text inside it. */
const END_TIME_MAX_FONT_SCALE = 1.3;

/** Holds the per-second state, so that a tick renders nothing outside this component. */
export function Countdown({ minutesBooked }: { minutesBooked: number }): ReactElement {
  const { getNow, getSessionRemainingMs, reconcileProtection } = useAppServices();
  const { strings, formatTime } = useI18n();
  const { runAction } = useActionRunner();
  const remainingSeconds = useRemainingSeconds(getSessionRemainingMs);
  const isExpired = remainingSeconds === 0;
  const label = strings.session.active.remainingTime(
    Math.floor(remainingSeconds / SECONDS_PER_MINUTE),
    remainingSeconds % SECONDS_PER_MINUTE,
  );

  useEffect(() => {
    if (isExpired) runAction(reconcileProtection);
  }, [isExpired, reconcileProtection, runAction]);

  return (
    <View accessible tabIndex={0} role="timer" aria-label={label} style={styles.container}>
      <ProgressRing
        size={256}
        strokeWidth={14}
        progress={remainingSeconds / (minutesBooked * SECONDS_PER_MINUTE)}
      >
        <CountdownDigits text={formatCountdown(remainingSeconds)} />
        <AppText color="textSecondary" maxFontSizeMultiplier={END_TIME_MAX_FONT_SCALE}>
          {strings.session.active.endsAt(formatTime(getNow() + getSessionRemainingMs()))}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
});
