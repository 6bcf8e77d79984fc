import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createOnboardingStrings({
  formatCount,
  isAndroid,
}: StringContext): Strings['onboarding'] {
  return {
    welcome: {
      walk: { title: 'Gehen füllt dein Glas', body: 'Aus Schritten werden Minuten.' },
      spend: { title: 'Nutze sie bewusst', body: 'Entsperre immer nur eine App.' },
      privacy: { title: 'Alles bleibt bei dir', body: 'Ohne Konto, nur auf dem Handy.' },
      getStarted: 'Los geht’s',
      restoreBackup: 'Backup laden',
      restoreFailedTitle: 'Es wurde nichts geladen',
      restoredTitle: 'Backup geladen',
      restoredBody: (minutes) =>
        `Du hast ${formatCount(minutes, 'Minute', 'Minuten')} in deinem Glas. Schließe die Einrichtung ab und wähle dann deine Apps neu.`,
      continueSetup: 'Weiter einrichten',
    },
    permissionSteps: {
      health: {
        title: 'Jeder Schritt zählt',
        body: isAndroid
          ? 'Stridejar liest deine Schritte aus Health Connect, auch die deiner Uhr.'
          : 'Stridejar liest deine Schritte aus Apple Health, auch die deiner Uhr.',
        privacyNote: 'Stridejar liest nur deine Schrittzahl. Es ändert nie deine Gesundheitsdaten.',
      },
      motion: {
        title: 'Sieh zu, wie sich dein Glas füllt',
        body: isAndroid
          ? 'Mit Zugriff auf „Körperliche Aktivität“ siehst du deine Schritte live, solange Stridejar geöffnet ist.'
          : 'Mit Zugriff auf „Bewegung & Fitness“ siehst du deine Schritte live, solange Stridejar geöffnet ist.',
        privacyNote: 'Stridejar zählt deine Schritte. Es weiß nie, wo du unterwegs bist.',
      },
      screenTime: {
        title: 'Deine Apps können warten',
        body: isAndroid
          ? 'Über die Bedienungshilfen sperrt Stridejar die Apps deiner Wahl, bis du Minuten für sie einlöst.'
          : 'Über die Bildschirmzeit sperrt Stridejar die Apps deiner Wahl, bis du Minuten für sie einlöst.',
        privacyNote: isAndroid
          ? 'Stridejar prüft nur, welche App geöffnet ist. Es liest nie, was du siehst oder tippst.'
          : 'Deine Auswahl bleibt auf diesem Handy. Stridejar sieht nie, was du in deinen Apps tust.',
      },
    },
    grant: 'Erlauben',
    skip: 'Überspringen',
    continue: 'Weiter',
    granted: 'Das ist erledigt.',
    permanentlyDenied:
      'Der Zugriff ist aus. Du kannst ihn jetzt oder später in den Einstellungen deines Handys erlauben.',
  };
}
