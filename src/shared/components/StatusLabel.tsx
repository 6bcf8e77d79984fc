import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusLabelProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

export function StatusLabel({ icon, color, label }: StatusLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
