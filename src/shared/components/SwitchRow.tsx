import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SettingsRow
      {...rowProps}
      accessory={
        <View>
          <Switch
            aria-label={rowProps.label}
            value={isOn}
            onValueChange={onChange}
            thumbColor={colors.onFill}
            trackColor={{ false: colors.controlBorder, true: colors.accentFill }}
          />
        </View>
      }
    />
  );
}
