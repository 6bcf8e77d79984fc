import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createStrictModeStrings({ formatCount }: StringContext): Strings['strictMode'] {
  return {
    availableIn: (seconds) => `Noch ${formatCount(seconds, 'Sekunde', 'Sekunden')}`,
    changes: {
      removeApps: {
        title: 'Diese Apps nicht mehr schützen?',
        message:
          'Die entfernten Apps lassen sich dann frei öffnen. Der strenge Modus gibt dir kurz Bedenkzeit.',
        confirm: 'Apps entfernen',
      },
      loosenRule: {
        title: 'Zu einer leichteren Regel wechseln?',
        message:
          'Jeder Schritt bringt dann mehr Minuten. Der strenge Modus gibt dir kurz Bedenkzeit.',
        confirm: 'Regel lockern',
      },
      reset: {
        title: 'Alle Daten zurücksetzen?',
        message:
          'Schritte, Minuten und Einstellungen werden endgültig gelöscht und alle Apps entsperrt. Der strenge Modus gibt dir kurz Bedenkzeit.',
        confirm: 'Alles löschen',
      },
      disableStrictMode: {
        title: 'Strengen Modus ausschalten?',
        message:
          'Apps entfernen, die Regel lockern und Daten zurücksetzen geht dann ohne Wartezeit.',
        confirm: 'Ausschalten',
      },
    },
  };
}
