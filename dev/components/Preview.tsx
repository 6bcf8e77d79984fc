import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../src/shared/hooks/useTheme';
import { spacing } from '../../src/shared/theme';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { PhoneDisplay } from './phone/PhoneDisplay';
import { PhoneStatusBar } from './phone/PhoneStatusBar';

/** From this width, public/index.html shrinks the document body to the size of a phone. */
const SIDE_PANEL_MIN_WINDOW_WIDTH = 860;
const PHONE_WIDTH_WITH_MARGINS = 486;

export function Preview(): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const hasSidePanel = Platform.OS === 'web' && width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const hasOverlayPanel = isPanelOpen && !hasSidePanel;
  const backgroundStyle = { backgroundColor: colors.background };

  return (
    <View style={styles.fill}>
      <View style={[styles.fill, backgroundStyle, hasSidePanel && styles.roundedScreen]}>
        <PhoneStatusBar
          isPanelOpen={isPanelOpen}
          onTogglePanel={hasSidePanel ? null : () => setIsPanelOpen(!isPanelOpen)}
        />
        <View style={styles.fill}>
          <View testID="phone" aria-hidden={hasOverlayPanel} style={styles.display}>
            <PhoneDisplay />
          </View>
          {hasOverlayPanel && (
            <View style={[StyleSheet.absoluteFill, styles.overlayPanel, backgroundStyle]}>
              <SimulatorPanel />
            </View>
          )}
        </View>
      </View>
      {hasSidePanel && (
        <View style={[styles.sidePanel, { width: width - PHONE_WIDTH_WITH_MARGINS }]}>
          <SimulatorPanel />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  display: { flex: 1, overflow: 'hidden' },
  roundedScreen: { borderRadius: 28, overflow: 'hidden' },
  overlayPanel: { paddingHorizontal: spacing.md },
  sidePanel: {
    position: 'absolute',
    top: -spacing.sm,
    bottom: -spacing.xl,
    left: '100%',
    maxWidth: 760,
    marginLeft: 40,
  },
});
