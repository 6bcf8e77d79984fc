import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createPermissionStrings({ isAndroid }: StringContext): Strings['permissions'] {
  return {
    names: {
      health: isAndroid ? 'Health Connect' : 'Health',
      motion: isAndroid ? 'Körperliche Aktivität' : 'Bewegung & Fitness',
      screenTime: isAndroid ? 'Bedienungs\u00ADhilfen' : 'Bildschirmzeit',
      notifications: isAndroid ? 'Benach\u00ADrichtigungen' : 'Mitteilungen',
    },
    unavailable: {
      health: isAndroid
        ? 'Installiere oder aktualisiere Health Connect, damit Schritte auch zählen, wenn Stridejar geschlossen ist.'
        : 'Dieses Gerät hat keine Health-Daten. Nur sein Bewegungssensor kann Schritte zählen.',
      motion: 'Dieses Handy hat keinen Schrittsensor, daher gibt es keine Live-Schritte.',
      screenTime: 'Auf diesem Handy lassen sich keine Apps sperren.',
    },
    installHealthConnect: 'Health Connect laden',
  };
}
