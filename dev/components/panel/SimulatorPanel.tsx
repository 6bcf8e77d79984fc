import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/shared/components/AppText';
import { spacing } from '../../../src/shared/theme';
import { AppGrid } from '../phone/AppGrid';
import { HomeWidget } from '../phone/HomeWidget';
import { NotificationsSection } from './NotificationsSection';
import { PanelSection } from './PanelSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { ShortcutsSection } from './ShortcutsSection';
import { StepsSection } from './StepsSection';
import { TimeSection } from './TimeSection';

export function SimulatorPanel(): ReactElement {
  return (
    <ScrollView testID="simulator-panel" contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Simulator
        </AppText>
        <AppText variant="caption" color="textSecondary">
          The real app on a simulated phone. Walk, skip ahead in time and try to open a blocked app.
        </AppText>
      </View>
      <View style={styles.column}>
        <StepsSection />
        <TimeSection />
        <PhoneSection />
        <ShortcutsSection />
      </View>
      <View style={styles.column}>
        <PanelSection title="Installed apps">
          <AppGrid />
        </PanelSection>
        <PanelSection title="Widget">
          <HomeWidget />
        </PanelSection>
        <NotificationsSection />
        <PermissionsSection />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingBottom: spacing.xxl },
  header: { width: '100%' },
  column: { flexBasis: 340, flexGrow: 1, flexShrink: 1, gap: spacing.md },
});
