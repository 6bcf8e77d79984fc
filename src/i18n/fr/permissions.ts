import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    installHealthConnect: 'Obtenir Santé Connect',
    names: {
      health: isAndroid ? 'Santé Connect' : 'Santé',
      motion: isAndroid ? 'Activité physique' : 'Mouvements et forme',
      screenTime: isAndroid ? 'Accessibilité' : 'Temps d’écran',
      notifications: 'Notifications',
    },
  };
}
