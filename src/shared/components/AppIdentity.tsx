import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

const ICON_SIZE = 40;

interface AppIdentityProps {
  name: string;
  iconUri: string | null;
}

/** An installed app's icon and name in a row. */
export function AppIdentity({ name, iconUri }: AppIdentityProps): ReactElement {
  return (
    <View style={styles.row}>
      {iconUri === null ? (
        <IconTile icon="apps-outline" size={ICON_SIZE} />
      ) : (
        <Image aria-hidden source={{ uri: iconUri }} style={styles.icon} />
      )}
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: ICON_SIZE / 4 },
  name: { flex: 1 },
});
