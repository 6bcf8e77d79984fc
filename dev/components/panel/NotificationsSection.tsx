import type { ReactElement } from 'react';

import { AppText } from '../../../src/shared/components/AppText';
import { useDeviceFormatters, useSimulator } from '../../simulator/useSimulator';
import { PanelSection } from './PanelSection';

export function NotificationsSection(): ReactElement {
  const { reminders, countdown } = useSimulator().device;
  const { formatDateTime, formatTime } = useDeviceFormatters();
  const [nextReminder] = reminders.pending;

  return (
    <PanelSection title="Notifications">
      <AppText variant="caption">
        {nextReminder === undefined
          ? 'No reminder pending'
          : `Next reminder: ${formatDateTime(nextReminder.fireAt)}, “${nextReminder.title} ${nextReminder.body}”`}
      </AppText>
      <AppText variant="caption">
        {countdown.content === null
          ? 'No session countdown'
          : `Session countdown to ${formatTime(countdown.content.endsAt)}`}
      </AppText>
    </PanelSection>
  );
}
