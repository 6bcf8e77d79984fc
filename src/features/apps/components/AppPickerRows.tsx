import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InstalledApp } from '../../../services/ports';
import { AppIdentity } from '../../../shared/components/AppIdentity';
import { AppText } from '../../../shared/components/AppText';
import { CheckMark } from '../../../shared/components/CheckMark';
import { Touchable } from '../../../shared/components/Touchable';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';
import type { AppSection } from '../appSections';

interface CategoryCheckboxRowProps {
  section: AppSection;
  selectedCount: number;
  onPress: () => void;
}

/** The top row of a category's card. The list is virtualized, so each row draws its own border. */
export function CategoryCheckboxRow({
  section,
  selectedCount,
  onPress,
}: CategoryCheckboxRowProps): ReactElement {
  const { picker } = useI18n().strings.apps;
  const { colors } = useTheme();
  const name = picker.categories[section.category];
  const isSelected = selectedCount === section.data.length;
  const isIndeterminate = selectedCount > 0 && !isSelected;

  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isIndeterminate ? 'mixed' : isSelected}
      onPress={onPress}
      style={[
        styles.row,
        styles.firstRow,
        { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
      ]}
    >
      <View style={[styles.label, styles.categoryLabel]}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color={selectedCount > 0 ? 'accent' : 'textSecondary'}>
          {picker.selectedCount(selectedCount, section.data.length)}
        </AppText>
      </View>
      <View style={styles.checkbox}>
        <CheckMark shape="checkbox" isChecked={isSelected} />
        {isIndeterminate && (
          <View style={[styles.indeterminateMark, { backgroundColor: colors.accent }]} />
        )}
      </View>
    </Touchable>
  );
}

interface AppCheckboxRowProps {
  app: InstalledApp;
  isSelected: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function AppCheckboxRow({
  app,
  isSelected,
  isLast,
  onPress,
}: AppCheckboxRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={app.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.row,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.label}>
        <AppIdentity name={app.name} iconUri={app.iconUri} />
      </View>
      <CheckMark shape="checkbox" isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstRow: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  label: { flex: 1 },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
  indeterminateMark: { position: 'absolute', width: 12, height: 3, borderRadius: radii.full },
  categoryLabel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
