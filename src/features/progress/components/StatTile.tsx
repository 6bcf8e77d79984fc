import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { spacing } from '../../../shared/theme';

/** Above this font scale, two tiles do not fit side by side on a 320 pt screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
}

export function StatTile({ icon, label, value }: StatTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={[styles.tile, { flexBasis }]}
    >
      <Icon name={icon} />
      <AppText variant="title" style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Card>
  );
}

export function StatTileGrid({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.md },
  value: { marginTop: spacing.xs },
});
