import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMaxSessionMinutes } from '../../../domain/session';
import type { RootScreenProps } from '../../../navigation/types';
import type { AppState } from '../../../services/appState';
import { AppRow } from '../../../shared/components/AppRow';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { SheetHeader } from '../../../shared/components/SheetHeader';
import { Touchable } from '../../../shared/components/Touchable';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { playLightHaptic } from '../../../shared/utils/haptics';
import { DurationStepper } from '../components/DurationStepper';
import { ReviewSummary } from '../components/ReviewSummary';
import { useDismissOnRevocation } from '../hooks/useDismissOnRevocation';

/** Adds back the debit of Confirm, which is published before this screen closes. */
function selectBalanceBeforeSession(state: AppState): number {
  return state.balanceMinutes + (state.activeSession?.minutesBooked ?? 0);
}

export function SessionReviewScreen({
  navigation,
  route,
}: RootScreenProps<'SessionReview'>): ReactElement {
  const { appToken } = route.params;
  const services = useAppServices();
  const { review } = useI18n().strings.session;
  const { runAction, isRunning } = useActionRunner();
  const balanceMinutes = useAppState(selectBalanceBeforeSession);
  const [minutesBooked, setMinutesBooked] = useState(services.getDefaultSessionMinutes);
  useDismissOnRevocation();

  async function startSession(): Promise<void> {
    await services.confirmSession({ appToken, minutesBooked });
    playLightHaptic();
    // The user can dismiss the sheet while `confirmSession` is pending.
    if (navigation.isFocused()) navigation.replace('ActiveSession');
  }

  return (
    <Screen
      header={<SheetHeader title={review.title} onCancel={() => navigation.goBack()} />}
      footer={
        <Button label={review.confirm} isBusy={isRunning} onPress={() => runAction(startSession)} />
      }
    >
      <RowGroup>
        <AppRow appToken={appToken}>
          <Touchable
            disabled={isRunning}
            onPress={() => navigation.replace('SessionPicker')}
            style={styles.changeButton}
          >
            <AppText color="accent">{review.changeApp}</AppText>
          </Touchable>
        </AppRow>
      </RowGroup>
      <DurationStepper
        minutes={minutesBooked}
        maxMinutes={getMaxSessionMinutes(balanceMinutes)}
        onChange={setMinutesBooked}
      />
      <ReviewSummary balanceMinutes={balanceMinutes} minutesBooked={minutesBooked} />
      <AppText variant="caption" color="textSecondary" align="center">
        {review.note}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  changeButton: { justifyContent: 'center' },
});
