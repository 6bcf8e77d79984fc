import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabScreenProps } from '../../../navigation/types';
import { AppText } from '../../../shared/components/AppText';
import { JarMark } from '../../../shared/components/JarMark';
import { StrictConfirmationSheet } from '../../../shared/components/StrictConfirmationSheet';
import { TabScreen } from '../../../shared/components/TabScreen';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';
import { DataSection } from '../components/DataSection';
import { DisplaySection } from '../components/DisplaySection';
import { PermissionsSection } from '../components/PermissionsSection';
import { ReminderSection } from '../components/ReminderSection';
import { WalkingSection } from '../components/WalkingSection';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { appInfo } = useAppServices();
  const { strings } = useI18n();

  return (
    <>
      <TabScreen title={strings.common.tabs.settings}>
        <WalkingSection onEditRule={() => navigation.navigate('RuleEditor')} />
        <ReminderSection />
        <DisplaySection />
        <PermissionsSection />
        <DataSection onOpenPrivacy={() => navigation.navigate('Privacy')} />
        <View style={styles.version}>
          <JarMark size={32} />
          <AppText variant="caption" color="textSecondary">
            {strings.settings.version(appInfo.version)}
          </AppText>
        </View>
      </TabScreen>
      <StrictConfirmationSheet changes={['reset', 'disableStrictMode']} />
    </>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
