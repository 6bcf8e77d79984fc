import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { spacing, type ColorName, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  value?: string;
  valueColor?: ColorName;
  tone?: Tone;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of the row. */
  accessory?: ReactNode;
}

/** A row for a RowGroup. `value` and `accessory` move below `label` when width is insufficient. */
export function SettingsRow({
  icon,
  label,
  description,
  value,
  valueColor = 'textSecondary',
  tone = 'accent',
  onPress,
  accessory,
}: SettingsRowProps): ReactElement {
  const { isNarrow, isLargeText } = useTextLayout();
  const valueText = value !== undefined && (
    <AppText variant="caption" color={valueColor}>
      {value}
    </AppText>
  );

  const content = (
    <>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.textColumn}>
        <AppText
          color={tone === 'danger' ? 'danger' : 'text'}
          android_hyphenationFrequency="normal"
        >
          {label}
        </AppText>
        {isNarrow && valueText}
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
        {isLargeText && accessory ? <View style={styles.stackedAccessory}>{accessory}</View> : null}
      </View>
      {!isNarrow && valueText}
      {!isLargeText && accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  textColumn: { flex: 1 },
  stackedAccessory: { alignItems: 'flex-start', marginTop: spacing.sm },
});
