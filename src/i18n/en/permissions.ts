import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext) {
  return {
    installHealthConnect: 'Get Health Connect',
    names: {
      health: isAndroid ? 'Health Connect' : 'Health',
      motion: isAndroid ? 'Physical activity' : 'Motion & Fitness',
      screenTime: isAndroid ? 'Accessibility' : 'Screen Time',
      notifications: 'Notifications',
    },
  };
}
