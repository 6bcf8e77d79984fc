import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radii } from '../theme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  shape: 'radio' | 'checkbox';
}

/** The visual state of a radio button or checkbox. Its parent has the role and handles presses. */
export function CheckMark({ isChecked, shape }: CheckMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        { borderRadius: shape === 'radio' ? radii.full : radii.sm },
        isChecked
          ? { backgroundColor: colors.accentFill }
          : { borderWidth: 1.5, borderColor: colors.controlBorder },
      ]}
    >
      {isChecked && <Icon name="checkmark" size={16} color="onFill" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
});
