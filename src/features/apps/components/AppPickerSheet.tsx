import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PickedApps } from '../../../domain/selection';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { SheetHeader } from '../../../shared/components/SheetHeader';
import { useI18n } from '../../../shared/hooks/useI18n';
import { useTheme } from '../../../shared/hooks/useTheme';
import { spacing } from '../../../shared/theme';
import { appPickerChannel, type AppPickerInput } from '../appPickerRequest';
import { buildPickedApps, toggleApps } from '../appSections';
import { useInstalledApps } from '../hooks/useInstalledApps';
import { AppPickerList } from './AppPickerList';
import { DialogModal } from './DialogModal';

/** Shows the picker while a call of `presentAppPicker` is pending, and cancels it on blur. */
export function AppPickerSheet(): ReactElement | null {
  const request = useStore(appPickerChannel.requestStore);
  // A deep link can open another screen, which the Modal would cover.
  useFocusEffect(useCallback(() => appPickerChannel.cancelDialog, []));

  return request && <AppPicker {...request.input} onClose={request.resolve} />;
}

interface AppPickerProps extends AppPickerInput {
  onClose: (pickedApps: PickedApps | null) => void;
}

function AppPicker({ loadApps, currentSelection, onClose }: AppPickerProps): ReactElement {
  const { strings } = useI18n();
  const { picker } = strings.apps;
  const { colors } = useTheme();
  const { loadState, retryLoad } = useInstalledApps(loadApps);
  const [selectedTokens, setSelectedTokens] = useState(() => new Set(currentSelection?.appTokens));

  const footer = loadState.status === 'loaded' && (
    <SaveButton
      pickedApps={buildPickedApps(loadState.apps, selectedTokens)}
      allowsEmpty={currentSelection !== null}
      onSave={onClose}
    />
  );

  return (
    <DialogModal label={picker.title} onDismiss={() => onClose(null)}>
      <Screen
        isScrollable={loadState.status !== 'loaded'}
        header={<SheetHeader title={picker.title} onCancel={() => onClose(null)} />}
        footer={footer}
      >
        {loadState.status === 'loading' && (
          <View style={styles.loading}>
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
            <AppText color="textSecondary" align="center">
              {picker.loading}
            </AppText>
          </View>
        )}
        {loadState.status === 'failed' && (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={picker.errorTitle}
            message={picker.errorMessage}
          >
            <Button label={strings.common.retry} icon="refresh-outline" onPress={retryLoad} />
          </EmptyState>
        )}
        {loadState.status === 'loaded' && (
          <AppPickerList
            apps={loadState.apps}
            selectedTokens={selectedTokens}
            onToggle={(apps) => setSelectedTokens((tokens) => toggleApps(tokens, apps))}
          />
        )}
      </Screen>
    </DialogModal>
  );
}

interface SaveButtonProps {
  pickedApps: PickedApps;
  allowsEmpty: boolean;
  onSave: (pickedApps: PickedApps) => void;
}

function SaveButton({ pickedApps, allowsEmpty, onSave }: SaveButtonProps): ReactElement {
  const { picker } = useI18n().strings.apps;
  const appCount = pickedApps.appTokens.length;
  const emptyLabel = allowsEmpty ? picker.saveEmpty : picker.nothingSelected;

  return (
    <Button
      label={appCount === 0 ? emptyLabel : picker.save(appCount)}
      isDisabled={appCount === 0 && !allowsEmpty}
      onPress={() => onSave(pickedApps)}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
