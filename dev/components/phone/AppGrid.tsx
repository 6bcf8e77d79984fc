import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/shared/components/AppText';
import { Icon } from '../../../src/shared/components/Icon';
import { IconTile } from '../../../src/shared/components/IconTile';
import { Touchable } from '../../../src/shared/components/Touchable';
import { useTheme } from '../../../src/shared/hooks/useTheme';
import { spacing } from '../../../src/shared/theme';
import { PREVIEW_APPS } from '../../simulator/previewApps';
import { useSimulator } from '../../simulator/useSimulator';

const ICON_SIZE = 44;

/** The installed apps, each with a lock while it is blocked. A tap opens the app. */
export function AppGrid(): ReactElement {
  const simulator = useSimulator();
  const { colors } = useTheme();

  return (
    <View style={styles.grid}>
      {PREVIEW_APPS.map((app) => {
        const isBlocked = simulator.device.screenTime.isBlocked(app.token);
        return (
          <Touchable
            key={app.token}
            aria-label={`${app.name}, ${isBlocked ? 'blocked' : 'not blocked'}`}
            onPress={() =>
              void simulator.runAction(() => simulator.showScreen({ name: 'otherApp', app }))
            }
            style={styles.app}
          >
            {app.iconUri === null ? (
              <IconTile icon="apps-outline" size={ICON_SIZE} />
            ) : (
              <Image aria-hidden source={{ uri: app.iconUri }} style={styles.icon} />
            )}
            {isBlocked && (
              <View style={[styles.icon, styles.lock, { backgroundColor: colors.scrim }]}>
                <Icon name="lock-closed" color="onFill" />
              </View>
            )}
            <AppText numberOfLines={1} style={styles.name}>
              {app.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  app: { width: '20%', minWidth: 64, alignItems: 'center' },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: ICON_SIZE / 4 },
  lock: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  name: { fontSize: 10, lineHeight: 20 },
});
