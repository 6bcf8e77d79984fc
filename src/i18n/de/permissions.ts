import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    installHealthConnect: 'Health Connect laden',
    names: {
      health: isAndroid ? 'Health Connect' : 'Health',
      motion: isAndroid ? 'Körperliche Aktivität' : 'Bewegung & Fitness',
      screenTime: isAndroid ? 'Bedienungs\u00ADhilfen' : 'Bildschirmzeit',
      notifications: isAndroid ? 'Benach\u00ADrichtigungen' : 'Mitteilungen',
    },
  };
}
