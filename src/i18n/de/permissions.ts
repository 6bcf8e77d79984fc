import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    names: {
      health: isAndroid ? 'Health Connect' : 'Health',
      motion: isAndroid ? 'Körperliche Aktivität' : 'Bewegung & Fitness',
      screenTime: isAndroid ? 'Bedienungshilfen' : 'Bildschirmzeit',
      notifications: isAndroid ? 'Benachrichtigungen' : 'Mitteilungen',
    },
  };
}
