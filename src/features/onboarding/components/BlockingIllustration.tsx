import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';

const APP_ICONS = [
  'chatbubble-outline',
  'play-outline',
  'game-controller-outline',
  'camera-outline',
] as const;
const TILE_SIZE = 56;

export function BlockingIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.grid}>
        {APP_ICONS.map((icon) => (
          <Card key={icon} style={styles.tile}>
            <Icon name={icon} size={24} color="textSecondary" />
          </Card>
        ))}
      </View>
      <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
        <Icon name="lock-closed" color="onFill" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: 2 * TILE_SIZE + spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
  },
  badge: {
    position: 'absolute',
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
