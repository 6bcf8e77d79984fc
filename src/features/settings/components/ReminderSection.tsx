import { useState, type ReactElement } from 'react';

import { AppError } from '../../../domain/appError';
import { MILESTONE_STEPS } from '../../../domain/day';
import { isPermissionMissing } from '../../../domain/permissions';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SettingsRow } from '../../../shared/components/SettingsRow';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useAppState } from '../../../shared/hooks/useAppState';
import { useI18n } from '../../../shared/hooks/useI18n';
import { usePlatformComponents } from '../../../shared/hooks/usePlatformComponents';
import { useSystemSettingsAction } from '../../../shared/hooks/useSystemSettingsAction';
import { usePreferenceUpdate } from '../hooks/usePreferenceUpdate';

export function ReminderSection(): ReactElement {
  const services = useAppServices();
  const { strings } = useI18n();
  const { reminder } = strings.settings;
  const { TimePicker } = usePlatformComponents();
  const settingsAction = useSystemSettingsAction('notifications');
  const updatePreferences = usePreferenceUpdate();
  const { reminderOn, reminderTime } = useAppState((state) => state.settings);
  const permissionStatus = useAppState((state) => state.permissions.notifications);
  const [wasRequestDenied, setWasRequestDenied] = useState(false);
  const needsPermission = (reminderOn || wasRequestDenied) && isPermissionMissing(permissionStatus);

  async function setReminderOn(isOn: boolean): Promise<void> {
    try {
      await services.setReminderOn(isOn);
    } catch (error) {
      const isDenied = error instanceof AppError && error.code === 'notifications_denied';
      if (!isDenied) throw error;
      setWasRequestDenied(true);
    }
  }

  return (
    <>
      <SectionLabel>{reminder.title}</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          label={reminder.toggle}
          description={reminder.hint(MILESTONE_STEPS)}
          isOn={reminderOn}
          onChange={setReminderOn}
        />
        {reminderOn && (
          <SettingsRow
            icon="time-outline"
            label={reminder.time}
            accessory={
              <TimePicker
                time={reminderTime}
                accessibilityLabel={reminder.time}
                onChange={(time) => updatePreferences({ reminderTime: time })}
              />
            }
          />
        )}
      </RowGroup>
      {needsPermission && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title={reminder.deniedTitle}
          message={strings.errors.byCode.notifications_denied}
          action={settingsAction}
        />
      )}
    </>
  );
}
