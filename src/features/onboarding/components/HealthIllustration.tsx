import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';

const BAR_HEIGHTS = [20, 34, 26, 48, 40, 58, 76];

export function HealthIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.chart}>
      <View style={styles.icon}>
        <Icon name="heart" size={26} />
      </View>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors.accent },
            index < BAR_HEIGHTS.length - 1 && styles.pastBar,
          ]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  icon: { position: 'absolute', top: spacing.md, left: spacing.md },
  bar: { width: 11, borderRadius: radii.full },
  pastBar: { opacity: 0.35 },
});
