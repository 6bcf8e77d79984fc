import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const sizeStyle = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, sizeStyle, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
