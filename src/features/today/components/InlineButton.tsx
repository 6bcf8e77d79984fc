import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/theme';

interface InlineButtonProps {
  icon: IconName;
  label: string;
  accessibilityHint?: string;
  onPress: () => void;
}

export function InlineButton({ icon, label, ...touchableProps }: InlineButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} size={16} />
      <AppText variant="caption" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
