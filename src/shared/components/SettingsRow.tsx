import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** A row for a RowGroup. `value` wraps below `label` when both do not fit on one line. */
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
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.textColumn}>
        <View style={styles.labelLine}>
          <AppText color={tone === 'danger' ? 'danger' : 'text'} style={styles.text}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="caption" color={valueColor} style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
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
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
