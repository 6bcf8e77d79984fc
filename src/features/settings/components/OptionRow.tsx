import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { BottomSheet } from '../../../shared/components/BottomSheet';
import { Button } from '../../../shared/components/Button';
import type { IconName } from '../../../shared/components/Icon';
import { SelectableCard } from '../../../shared/components/SelectableCard';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useI18n } from '../../../shared/hooks/useI18n';
import { spacing } from '../../../shared/theme';

interface OptionRowProps<Value extends string> {
  icon: IconName;
  label: string;
  options: readonly Value[];
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A settings row that opens a sheet in which the user selects one of `options`. */
export function OptionRow<Value extends string>({
  icon,
  label,
  options,
  optionLabels,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const { strings } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function selectOption(option: Value): void {
    closeSheet();
    onChange(option);
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={optionLabels[value]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          label={label}
          onDismiss={closeSheet}
          footer={<Button label={strings.common.cancel} variant="plain" onPress={closeSheet} />}
        >
          <AppText role="heading" variant="headline" align="center">
            {label}
          </AppText>
          <View role="radiogroup" aria-label={label} style={styles.options}>
            {options.map((option) => (
              <SelectableCard
                key={option}
                title={optionLabels[option]}
                isSelected={option === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
