import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableCard({
  title,
  description,
  icon,
  isSelected,
  onPress,
}: SelectableCardProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useTextLayout();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, colorStyle]}
    >
      {!isLargeText && icon && <IconTile icon={icon} />}
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <CheckMark isChecked={isSelected} shape="radio" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  textColumn: { flex: 1 },
});
