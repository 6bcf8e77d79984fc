import { useState, type ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useActionRunner } from '../hooks/useActionRunner';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isOn: boolean;
  /** Saves the value. A rejection is shown as a toast. */
  onChange: (isOn: boolean) => Promise<unknown>;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isRunning } = useActionRunner();
  // A native switch reverts at once unless `value` changes, so it shows this during the save.
  const [requestedValue, setRequestedValue] = useState(isOn);

  function saveValue(value: boolean): void {
    runAction(() => {
      setRequestedValue(value);
      return onChange(value);
    });
  }

  return (
    <SettingsRow
      {...rowProps}
      accessory={
        <View>
          <Switch
            aria-label={rowProps.label}
            value={isRunning ? requestedValue : isOn}
            onValueChange={saveValue}
            thumbColor={colors.onFill}
            trackColor={{ false: colors.controlBorder, true: colors.accentFill }}
          />
        </View>
      }
    />
  );
}
