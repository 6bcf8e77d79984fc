import type { ReactElement } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'onLongPress' | 'onPressOut'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  ...pressHandlers
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isDisabled ? colors.surfaceRaised : colors.accentTint;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
      {...pressHandlers}
    >
      <Icon name={icon} size={size / 2} color={isDisabled ? 'controlBorder' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
