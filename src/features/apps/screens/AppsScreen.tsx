import type { ReactElement } from 'react';

import { isPermissionMissing } from '../../../domain/permissions';
import { getProtectedTokens } from '../../../domain/selection';
import { selectIsAuthorizationLost } from '../../../services/selectors';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Notice } from '../../../shared/components/Notice';
import { StrictConfirmationSheet } from '../../../shared/components/StrictConfirmationSheet';
import { TabScreen } from '../../../shared/components/TabScreen';
import { useActionRunner } from '../../../shared/hooks/useActionRunner';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { AppPickerSheet } from '../components/AppPickerSheet';
import { AuthorizationNotice } from '../components/AuthorizationNotice';
import { SelectedAppList } from '../components/SelectedAppList';
import { SelectionCounts } from '../components/SelectionCounts';

export function AppsScreen(): ReactElement {
  const services = useAppServices();
  const { apps } = useI18n().strings;
  const { runAction, isRunning } = useActionRunner();
  const selection = useAppState((state) => state.selection);
  const authorization = useAppState((state) => state.permissions.screenTime);
  const isAuthorizationLost = useAppState(selectIsAuthorizationLost);

  const isReadOnly =
    isAuthorizationLost || authorization === 'permanentlyDenied' || authorization === 'unavailable';
  const needsAuthorization = !isReadOnly && isPermissionMissing(authorization);
  const showsSelection = selection !== null && (isReadOnly || !selection.isVoided);

  async function chooseApps(): Promise<void> {
    if (needsAuthorization) {
      const status = await services.requestPermission('screenTime');
      if (status !== 'granted') return;
    }
    await services.editSelection();
  }

  const footer = (
    <>
      {needsAuthorization && (
        <AppText variant="caption" color="textSecondary" align="center">
          {apps.empty.permissionHint}
        </AppText>
      )}
      <Button
        label={showsSelection ? apps.edit : apps.chooseApps}
        icon={showsSelection ? 'create-outline' : 'add'}
        isDisabled={isReadOnly}
        isBusy={isRunning}
        onPress={() => runAction(chooseApps)}
      />
    </>
  );

  return (
    <>
      <TabScreen title={apps.title} footer={footer}>
        {isReadOnly && <AuthorizationNotice hasSelection={selection !== null} />}
        {showsSelection && <SelectionCounts selection={selection} />}
        {selection === null && (
          <EmptyState icon="shield-outline" title={apps.empty.title} message={apps.empty.message} />
        )}
        {selection !== null && !showsSelection && (
          <EmptyState
            icon="refresh-outline"
            tone="warning"
            title={apps.voided.title}
            message={apps.voided.message}
          />
        )}
        {!isReadOnly && <Notice message={apps.note} />}
        <SelectedAppList appTokens={getProtectedTokens(selection)} />
      </TabScreen>
      <AppPickerSheet />
      <StrictConfirmationSheet changes={['removeApps']} />
    </>
  );
}
