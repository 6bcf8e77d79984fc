import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const BUTTON_COLORS: Record<ButtonVariant | 'disabled', { content: ColorName; fill?: ColorName }> =
  {
    primary: { content: 'onFill', fill: 'accentFill' },
    secondary: { content: 'accent', fill: 'accentTint' },
    plain: { content: 'accent' },
    destructive: { content: 'onFill', fill: 'dangerFill' },
    disabled: { content: 'textSecondary', fill: 'surfaceRaised' },
  };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const { content, fill } = BUTTON_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && variant !== 'plain' && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={content} />}
      <AppText variant="headline" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
