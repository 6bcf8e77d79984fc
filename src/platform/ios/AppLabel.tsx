import { requireNativeView } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { NATIVE_MODULE_NAME } from '../../../modules/stridejar-native/src/commonModule';
import { useI18n } from '../../shared/hooks/useI18n';
import { useTheme } from '../../shared/hooks/useTheme';
import type { AppLabelProps } from '../../shared/platformComponents';

const MIN_HEIGHT = 40;
const LINE_HEIGHT = 24;

interface NativeAppLabelProps extends AppLabelProps, ViewProps {
  /** Shown if `appToken` cannot be decoded. */
  fallbackName: string;
  isDark: boolean;
}

const NativeAppLabel = requireNativeView<NativeAppLabelProps>(NATIVE_MODULE_NAME);

export function AppLabel({ appToken }: AppLabelProps): ReactElement {
  const { strings } = useI18n();
  const { isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  // React Native cannot measure the hosted SwiftUI view.
  const height = Math.max(MIN_HEIGHT, LINE_HEIGHT * fontScale);

  return (
    <NativeAppLabel
      appToken={appToken}
      fallbackName={strings.common.unknownApp}
      isDark={isDark}
      style={[styles.label, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  label: { width: '100%', flexShrink: 1, pointerEvents: 'none' },
});
