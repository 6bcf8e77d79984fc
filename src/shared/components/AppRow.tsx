import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlatformComponents } from '../hooks/usePlatformComponents';
import { spacing } from '../theme';

/** The width that the label keeps at a font scale of 1 before `children` wrap below it. */
const MIN_LABEL_WIDTH = 136;
const MAX_RESERVED_WIDTH = 216;

interface AppRowProps {
  appToken: string;
  /** A status, action or chevron at the end of the row. */
  children: ReactNode;
}

/** A selected app's label in a row of a RowGroup. */
export function AppRow({ appToken, children }: AppRowProps): ReactElement {
  const { AppLabel } = usePlatformComponents();
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.min(MIN_LABEL_WIDTH * fontScale, MAX_RESERVED_WIDTH);

  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis }]}>
        <AppLabel appToken={appToken} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexGrow: 1 },
});
