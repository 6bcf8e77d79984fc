import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESET_RATES, type RulePreset } from '../../../domain/walkingRule';
import { SelectableCard } from '../../../shared/components/SelectableCard';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';

const PRESET_OPTIONS = [
  { preset: 'gentle', icon: 'leaf-outline' },
  { preset: 'balanced', icon: 'walk-outline' },
  { preset: 'focused', icon: 'flash-outline' },
  { preset: 'custom', icon: 'options-outline' },
] as const;

interface PresetListProps {
  selectedPreset: RulePreset;
  onSelect: (preset: RulePreset) => void;
}

export function PresetList({ selectedPreset, onSelect }: PresetListProps): ReactElement {
  const { strings, formatDuration } = useI18n();

  function describePreset(preset: RulePreset): string {
    if (preset === 'custom') return strings.rule.customHint;
    const { stepsPerUnit, minutesPerUnit } = PRESET_RATES[preset];
    return strings.rule.stepsEarn(stepsPerUnit, formatDuration(minutesPerUnit));
  }

  return (
    <View role="radiogroup" aria-label={strings.rule.editorTitle} style={styles.list}>
      {PRESET_OPTIONS.map(({ preset, icon }) => (
        <SelectableCard
          key={preset}
          icon={icon}
          title={strings.rule.presets[preset]}
          description={describePreset(preset)}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
