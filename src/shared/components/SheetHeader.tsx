import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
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
    <HeaderBar topInset={topInset} sideWidth={SIDE_WIDTH} leading={cancelButton}>
      <AppText
        role="heading"
        variant="headline"
        align="center"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  cancelButton: { justifyContent: 'center' },
});
