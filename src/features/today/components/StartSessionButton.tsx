import type { ReactElement } from 'react';

import { selectStartSessionAction } from '../../../services/selectors';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';

interface StartSessionButtonProps {
  onNavigate: (routeName: 'ActiveSession' | 'Apps' | 'SessionPicker') => void;
}

export function StartSessionButton({ onNavigate }: StartSessionButtonProps): ReactElement {
  const services = useAppServices();
  const { strings, formatTime } = useI18n();
  const action = useAppState(selectStartSessionAction);
  const activeSession = useAppState((state) => state.activeSession);
  const { session } = strings.today;

  if (activeSession !== null) {
    // After the clock is set back, the session ends before its stored `endsAt`.
    const endsAt = services.getNow() + services.getSessionRemainingMs();
    return (
      <>
        <Hint>{session.runningUntil(formatTime(endsAt))}</Hint>
        <Button
          icon="timer-outline"
          label={session.view}
          onPress={() => onNavigate('ActiveSession')}
        />
      </>
    );
  }

  const isDisabled = action === 'disabledNoBalance' || action === 'disabledNotAuthorized';
  return (
    <>
      {(isDisabled || action === 'openApps') && <Hint>{session[action]}</Hint>}
      <Button
        icon="play-outline"
        label={session.start}
        isDisabled={isDisabled}
        onPress={() => onNavigate(action === 'openApps' ? 'Apps' : 'SessionPicker')}
      />
    </>
  );
}

function Hint({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {children}
    </AppText>
  );
}
