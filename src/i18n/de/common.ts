import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createCommonStrings({
  formatCount,
  formatNumber,
}: StringContext): Strings['common'] {
  return {
    appName: 'Stridejar',
    tagline: 'Erst gehen, dann scrollen.',
    back: 'Zurück',
    cancel: 'Abbrechen',
    retry: 'Erneut versuchen',
    openSettings: 'Einstellungen öffnen',
    unknownApp: 'App',
    stepPosition: (position, count) =>
      `Schritt ${formatNumber(position)} von ${formatNumber(count)}`,
    toasts: {
      credit: (duration) => `+${duration}`,
      sessionEnded: 'Sitzung beendet.',
      sessionRefunded: (minutes) =>
        `Sitzung beendet. ${formatCount(minutes, 'Minute ist', 'Minuten sind')} zurück in deinem Glas.`,
    },
    tabs: { today: 'Heute', apps: 'Apps', progress: 'Fortschritt', settings: 'Optionen' },
  };
}
