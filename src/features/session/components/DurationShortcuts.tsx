import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';

const SHORTCUT_MINUTES = [5, 15, 30];

interface DurationShortcutsProps {
  minutes: number;
  maxMinutes: number;
  onSelect: (minutes: number) => void;
}

export function DurationShortcuts({
  minutes,
  maxMinutes,
  onSelect,
}: DurationShortcutsProps): ReactElement {
  const { strings } = useI18n();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" style={styles.row}>
      {SHORTCUT_MINUTES.map((shortcutMinutes) => {
        const isSelected = shortcutMinutes === minutes;
        const isDisabled = shortcutMinutes > maxMinutes;
        const backgroundColor = isDisabled ? colors.surfaceRaised : colors.accentTint;
        const borderColor = isSelected ? colors.accent : backgroundColor;
        return (
          <Touchable
            key={shortcutMinutes}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(shortcutMinutes)}
            style={[styles.shortcut, { backgroundColor, borderColor }]}
          >
            <AppText
              variant={isDisabled ? 'body' : 'bodyStrong'}
              color={isDisabled ? 'textSecondary' : 'accent'}
            >
              {strings.units.minutesShort(shortcutMinutes)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
  },
});
