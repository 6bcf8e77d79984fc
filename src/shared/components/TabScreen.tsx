import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenLayoutProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  title: string;
  /** An IconButton at the end of the title row. */
  headerAction?: ReactNode;
}

/** A Screen for the root of a tab, with a large title. */
export function TabScreen({
  title,
  headerAction,
  ...screenProps
}: TabScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const header = (
    <View style={[styles.header, { marginTop: insets.top + spacing.md }]}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {headerAction}
    </View>
  );
  return <Screen hasTabBar header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xs },
});
