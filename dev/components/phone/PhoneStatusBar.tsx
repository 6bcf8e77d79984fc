import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../src/shared/components/AppText';
import { Icon } from '../../../src/shared/components/Icon';
import { Touchable } from '../../../src/shared/components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../src/shared/theme';
import { useDeviceFormatters, useSimulator } from '../../simulator/useSimulator';
import { CountdownPill } from './CountdownPill';

interface PhoneStatusBarProps {
  isPanelOpen: boolean;
  /** Null while the panel is beside the phone. */
  onTogglePanel: (() => void) | null;
}

export function PhoneStatusBar({ isPanelOpen, onTogglePanel }: PhoneStatusBarProps): ReactElement {
  const { device, screen } = useSimulator();
  const { formatTime } = useDeviceFormatters();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <AppText variant="captionStrong">{formatTime(device.clock.getNow())}</AppText>
      {screen.name !== 'stridejar' && <CountdownPill />}
      {onTogglePanel === null ? (
        <View style={styles.group}>
          <Icon name="cellular" size={16} color="text" />
          <Icon name="wifi" size={16} color="text" />
          <Icon name="battery-full" color="text" />
        </View>
      ) : (
        <Touchable aria-expanded={isPanelOpen} onPress={onTogglePanel} style={styles.group}>
          <Icon name={isPanelOpen ? 'close' : 'options-outline'} size={16} />
          <AppText variant="captionStrong" color="accent">
            Simulator
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
