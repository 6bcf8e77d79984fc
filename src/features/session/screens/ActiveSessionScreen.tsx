import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { AppRow } from '../../../shared/components/AppRow';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/RowGroup';
import { Screen } from '../../../shared/components/Screen';
import { SheetHeader } from '../../../shared/components/SheetHeader';
import { StatusLabel } from '../../../shared/components/StatusLabel';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { Countdown } from '../components/Countdown';
import { CountdownNotificationOffer } from '../components/CountdownNotificationOffer';
import { EndEarlyAction } from '../components/EndEarlyAction';

export function ActiveSessionScreen({
  navigation,
}: RootScreenProps<'ActiveSession'>): ReactElement {
  const { active } = useI18n().strings.session;
  const session = useAppState((state) => state.activeSession);
  const header = (
    <SheetHeader
      title={active.title}
      cancelLabel={active.hide}
      onCancel={() => navigation.goBack()}
    />
  );

  // `session` is null between its end and the navigator's removal of this screen.
  return (
    <Screen header={header} footer={session && <EndEarlyAction />}>
      {session && (
        <>
          <RowGroup>
            <AppRow appToken={session.appToken}>
              <StatusLabel icon="lock-open-outline" color="accent" label={active.unblocked} />
            </AppRow>
          </RowGroup>
          <Countdown minutesBooked={session.minutesBooked} />
          <AppText variant="caption" color="textSecondary" align="center">
            {active.note}
          </AppText>
          <CountdownNotificationOffer />
        </>
      )}
    </Screen>
  );
}
