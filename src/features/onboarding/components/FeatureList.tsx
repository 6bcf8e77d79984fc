import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { IconTile } from '../../../shared/components/IconTile';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { spacing } from '../../../shared/theme';

const FEATURES = [
  { name: 'walk', icon: 'footsteps-outline' },
  { name: 'spend', icon: 'timer-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
] as const;

export function FeatureList(): ReactElement {
  const { welcome } = useI18n().strings.onboarding;
  const { isLargeText } = useTextLayout();
  return (
    <View style={styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} accessible style={styles.row}>
          {!isLargeText && <IconTile icon={icon} size={44} />}
          <View style={styles.textColumn}>
            <AppText variant="bodyStrong">{welcome[name].title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {welcome[name].body}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  textColumn: { flexShrink: 1 },
});
