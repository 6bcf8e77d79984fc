import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '../../../shared/components/Icon';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useTheme } from '../../../shared/hooks/useTheme';

interface ExportRowProps {
  icon: IconName;
  label: string;
  description: string;
  onExport: () => Promise<void>;
}

export function ExportRow({ onExport, ...rowProps }: ExportRowProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isRunning } = useActionRunner();
  return (
    <SettingsRow
      {...rowProps}
      accessory={isRunning && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={() => runAction(onExport)}
    />
  );
}
