import { iosModule } from '../../modules/stridejar-native/src/iosModule';
import { createCommonPorts, type PlatformAdapters } from './commonPorts';
import { createDatabasePorts } from './database';
import { AppLabel } from './ios/AppLabel';
import { createHealthSource } from './ios/healthSource';
import { createIosLinkSource } from './ios/linkSource';
import { createMotionSource } from './ios/motionSource';
import { createReminderTrigger } from './ios/reminderTrigger';
import { createScreenTimeGuard } from './ios/screenTimeGuard';
import { createSystemSettings } from './ios/systemSettings';
import { TimePicker } from './ios/TimePicker';
import { createReminderScheduler } from './reminderScheduler';

export function createPlatformPorts(): PlatformAdapters {
  return {
    ports: {
      ...createCommonPorts('ios', iosModule),
      ...createDatabasePorts((directoryUri) => iosModule.excludeFromBackup(directoryUri)),
      health: createHealthSource(),
      motion: createMotionSource(),
      screenTime: createScreenTimeGuard(),
      reminders: createReminderScheduler(createReminderTrigger),
      links: createIosLinkSource(),
      systemSettings: createSystemSettings(),
    },
    components: { AppLabel, TimePicker },
  };
}
