import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext) {
  return {
    names: {
      health: isAndroid ? 'Health Connect' : 'Health',
      motion: isAndroid ? 'Physical activity' : 'Motion & Fitness',
      screenTime: isAndroid ? 'Accessibility' : 'Screen Time',
      notifications: 'Notifications',
    },
    unavailable: {
      health: isAndroid
        ? 'Install or update Health Connect to count steps while Stridejar is closed.'
        : 'This device has no Health data, so only its motion sensor can count steps.',
      motion: 'This phone has no step sensor, so steps don’t update live.',
      screenTime: 'This phone doesn’t allow apps to be blocked.',
    },
    installHealthConnect: 'Get Health Connect',
  };
}
