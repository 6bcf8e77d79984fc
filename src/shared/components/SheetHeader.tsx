import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../hooks/useI18n';
import { AppText } from './AppText';
import { HEADER_MAX_FONT_SCALE, HeaderBar } from './HeaderBar';
import { Touchable } from './Touchable';

const SIDE_WIDTH = 88;

interface SheetHeaderProps {
  title: string;
  onCancel: () => void;
  /** Replaces "Cancel". */
  cancelLabel?: string;
}

export function SheetHeader({ title, onCancel, cancelLabel }: SheetHeaderProps): ReactElement {
  const { strings } = useI18n();
  const insets = useSafeAreaInsets();
  const sideWidth = SIDE_WIDTH * Math.min(useWindowDimensions().fontScale, HEADER_MAX_FONT_SCALE);
  // An iOS sheet starts below the status bar. An Android one fills the window.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;

  const cancelButton = (
    <Touchable onPress={onCancel} style={styles.cancelButton}>
      <AppText color="accent" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {cancelLabel ?? strings.common.cancel}
      </AppText>
    </Touchable>
  );

  return (
    <HeaderBar topInset={topInset} sideWidth={sideWidth} leading={cancelButton} title={title} />
  );
}

const styles = StyleSheet.create({
  cancelButton: { justifyContent: 'center' },
});
