import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    names: {
      health: isAndroid ? 'Santé Connect' : 'Santé',
      motion: isAndroid ? 'Activité physique' : 'Mouvements et forme',
      screenTime: isAndroid ? 'Accessibilité' : 'Temps d’écran',
      notifications: 'Notifications',
    },
    unavailable: {
      health: isAndroid
        ? 'Installez ou mettez à jour Santé Connect pour compter vos pas quand Stridejar est fermé.'
        : 'Cet appareil n’a aucune donnée Santé\u00A0: seul son capteur de mouvement peut compter les pas.',
      motion: 'Sans capteur de pas, ce téléphone ne peut pas les afficher en direct.',
      screenTime: 'Ce téléphone ne permet pas de bloquer des apps.',
    },
    installHealthConnect: 'Obtenir Santé Connect',
  };
}
