import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createCommonStrings({
  formatCount,
  formatNumber,
  isAndroid,
}: StringContext): Strings['common'] {
  return {
    appName: 'Stridejar',
    tagline: 'Marchez d’abord, scrollez ensuite.',
    back: 'Retour',
    cancel: 'Annuler',
    retry: 'Réessayer',
    openSettings: isAndroid ? 'Ouvrir les paramètres' : 'Ouvrir Réglages',
    unknownApp: 'App',
    stepPosition: (position, count) => `Étape ${formatNumber(position)} sur ${formatNumber(count)}`,
    toasts: {
      credit: (duration) => `+${duration}`,
      sessionEnded: 'Session terminée.',
      sessionRefunded: (minutes) =>
        `Session terminée. ${formatCount(minutes, 'minute retourne', 'minutes retournent')} dans votre bocal.`,
    },
    tabs: { today: 'Aujourd’hui', apps: 'Apps', progress: 'Progrès', settings: 'Réglages' },
  };
}
