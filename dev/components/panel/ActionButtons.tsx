import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/shared/components/AppText';
import { Touchable } from '../../../src/shared/components/Touchable';
import { useTheme } from '../../../src/shared/hooks/useTheme';
import { radii, spacing } from '../../../src/shared/theme';
import { useSimulator } from '../../simulator/useSimulator';

interface ActionButtonsProps {
  /** Maps each button's label to its simulator action. */
  actions: Record<string, () => unknown>;
}

export function ActionButtons({ actions }: ActionButtonsProps): ReactElement {
  const simulator = useSimulator();
  const { colors } = useTheme();

  return (
    <View style={styles.group}>
      {Object.entries(actions).map(([label, action], index) => (
        <Touchable
          key={index}
          onPress={() => void simulator.runAction(action)}
          style={[styles.button, { backgroundColor: colors.accentTint }]}
        >
          <AppText variant="captionStrong" color="accent" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
});
