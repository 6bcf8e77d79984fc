import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { CheckMark } from '../../../shared/components/CheckMark';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Touchable } from '../../../shared/components/Touchable';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { radii, spacing } from '../../../shared/theme';
import { STAT_KINDS, type StatKind } from '../cardStats';

/** At font scale 1. Two columns fit a 320 pt screen, and larger text wraps to one. */
const MIN_COLUMN_WIDTH = 136;

interface StatCheckboxesProps {
  /** In the order of selection. */
  selectedKinds: StatKind[];
  onChange: (selectedKinds: StatKind[]) => void;
}

export function StatCheckboxes({ selectedKinds, onChange }: StatCheckboxesProps): ReactElement {
  const { share } = useI18n().strings;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  function toggleKind(kind: StatKind): void {
    onChange(
      selectedKinds.includes(kind)
        ? selectedKinds.filter((selectedKind) => selectedKind !== kind)
        : [...selectedKinds, kind],
    );
  }

  return (
    <>
      <SectionLabel>{share.statsTitle}</SectionLabel>
      <View style={styles.grid}>
        {STAT_KINDS.map((kind) => {
          const isChecked = selectedKinds.includes(kind);
          const colorStyle = isChecked
            ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.border };
          return (
            <Touchable
              key={kind}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => toggleKind(kind)}
              style={[styles.checkbox, colorStyle, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
            >
              <CheckMark isChecked={isChecked} shape="checkbox" />
              <AppText variant="captionStrong" style={styles.label}>
                {share.stats[kind]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  label: { flex: 1 },
});
