import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import { SheetHeader } from '../../../shared/components/SheetHeader';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { SessionAppSection } from '../components/SessionAppSection';
import { useDismissOnRevocation } from '../hooks/useDismissOnRevocation';

export function SessionPickerScreen({
  navigation,
}: RootScreenProps<'SessionPicker'>): ReactElement {
  const services = useAppServices();
  const { picker } = useI18n().strings.session;
  const balanceMinutes = useAppState((state) => state.balanceMinutes);
  const { recentTokens, otherTokens } = services.getSessionApps();
  useDismissOnRevocation();

  function openReview(appToken: string): void {
    navigation.replace('SessionReview', { appToken });
  }

  return (
    <Screen header={<SheetHeader title={picker.title} onCancel={() => navigation.goBack()} />}>
      <AppText color="textSecondary" align="center">
        {picker.balance(balanceMinutes)}
      </AppText>
      <SessionAppSection title={picker.recentApps} appTokens={recentTokens} onSelect={openReview} />
      <SessionAppSection
        title={recentTokens.length === 0 ? picker.allApps : picker.otherApps}
        appTokens={otherTokens}
        onSelect={openReview}
      />
    </Screen>
  );
}
