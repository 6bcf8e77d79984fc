import { androidModule } from '../../modules/stridejar-native/src/androidModule';
import type { GuardDialogs } from '../services/ports';
import { AppLabel } from './android/AppLabel';
import { createHealthSource } from './android/healthSource';
import { createMotionSource } from './android/motionSource';
import { createReminderTrigger } from './android/reminderTrigger';
import { createScreenTimeGuard } from './android/screenTimeGuard';
import { createSystemSettings } from './android/systemSettings';
import { TimePicker } from './android/TimePicker';
import { createCommonPorts, type PlatformAdapters } from './commonPorts';
import { createDatabasePorts } from './database';
import { createLinkSource } from './linkSource';
import { observeNotificationLinks } from './notificationLinks';
import { createReminderScheduler } from './reminderScheduler';

export function createPlatformPorts(dialogs: GuardDialogs): PlatformAdapters {
  return {
    ports: {
      ...createCommonPorts('android', androidModule),
      ...createDatabasePorts(),
      health: createHealthSource(),
      motion: createMotionSource(),
      screenTime: createScreenTimeGuard(dialogs),
      reminders: createReminderScheduler(createReminderTrigger),
      links: createLinkSource([observeNotificationLinks]),
      systemSettings: createSystemSettings(dialogs),
    },
    components: { AppLabel, TimePicker },
  };
}
