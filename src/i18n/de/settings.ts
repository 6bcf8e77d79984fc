import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createSettingsStrings({
  formatCount,
  isAndroid,
}: StringContext): Strings['settings'] {
  return {
    walking: {
      title: 'Gehen',
      wheelchairPushes: 'Rollstuhlschübe als Schritte zählen',
      wheelchairPushesHint: 'Gilt ab heute.',
      strictMode: 'Strenger Modus',
      strictModeHint: (seconds) =>
        `Warte ${formatCount(seconds, 'Sekunde', 'Sekunden')}, bevor du Apps entfernst, deine Regel lockerst, Daten zurücksetzt oder den Modus ausschaltest.`,
    },
    reminder: {
      title: 'Erinnerung',
      toggle: 'Erinnerung am Abend',
      hint: (milestoneSteps) =>
        `Entfällt ab ${formatCount(milestoneSteps, 'Schritt', 'Schritten')}.`,
      time: 'Uhrzeit',
      deniedTitle: isAndroid ? 'Benach\u00ADrichtigungen sind aus' : 'Mitteilungen sind aus',
    },
    display: {
      title: 'Anzeige',
      appearance: 'Darstellung',
      appearances: { system: 'System', light: 'Hell', dark: 'Dunkel' },
      language: 'Sprache',
      systemLanguage: 'System',
    },
    permissions: {
      title: 'Berechtigungen',
      statuses: {
        unknown: 'Wird geprüft…',
        notRequested: 'Nicht erteilt',
        granted: 'Ein',
        denied: 'Aus',
        permanentlyDenied: 'Aus',
        unavailable: 'Nicht verfügbar',
      },
      noStepsFound: 'Keine Schritte',
      fixHints: {
        install: 'Zum Installieren oder Aktualisieren tippen.',
        request: 'Zum Erlauben tippen.',
        openSettings: 'Zum Öffnen der Einstellungen tippen.',
      },
    },
    data: {
      title: 'Deine Daten',
      exportBackup: 'Backup exportieren',
      exportBackupHint: 'Für den Handywechsel.',
      exportHistory: 'Verlauf exportieren',
      exportHistoryHint: 'Eine CSV-Datei mit deinen Tageswerten.',
    },
    reset: {
      action: 'Alle Daten zurücksetzen',
      title: 'Alle Daten zurücksetzen?',
      message:
        'Minuten, Verlauf und Einstellungen werden gelöscht und alle Apps entsperrt. Das lässt sich nicht rückgängig machen.',
      backupHint: 'Exportiere vorher ein Backup, falls du die Daten noch brauchst.',
      confirm: 'Alles löschen',
    },
    version: (version) => `Stridejar ${version}`,
    privacy: {
      title: 'Datenschutz',
      headline: 'Deine Daten bleiben auf diesem Handy',
      summary: 'Stridejar kommt ohne Konto, Werbung, Analyse und Käufe aus.',
      steps: {
        title: 'Deine Schritte',
        body: isAndroid
          ? 'Stridejar liest Schritte aus Health Connect und vom Schrittsensor deines Handys, auf Wunsch auch Rollstuhlschübe. Es schreibt nie Gesundheits\u00ADdaten und nutzt nie deinen Standort.'
          : 'Stridejar liest Schritte aus Apple Health und vom Bewegungssensor deines Handys, auf Wunsch auch Rollstuhlschübe. Es schreibt nie Gesundheits\u00ADdaten und nutzt nie deinen Standort.',
      },
      apps: {
        title: 'Deine Apps',
        body: isAndroid
          ? 'Stridejar zeigt dir deine installierten Apps zur Auswahl. Seine Bedienungshilfe prüft nur, welche App geöffnet ist, und liest nie, was du siehst oder tippst.'
          : 'Die Bildschirmzeit sperrt die Apps, die du auswählst. Stridejar sieht nie, was du darin tust.',
      },
      storage: {
        title: 'Was gespeichert wird',
        body: 'Deine täglichen Schritte, Minuten, Sitzungen, gewählten Apps und Einstellungen werden auf diesem Handy gespeichert. Dein Verlauf landet nicht in den Backups des Handys.',
      },
      sharing: {
        title: 'Was dein Handy verlässt',
        body: 'Nur was du selbst teilst: eine Karte, ein Backup oder dein Verlauf. Exportierte Dateien sind nicht verschlüsselt. Bewahre sie also sicher auf.',
      },
      deletion: {
        title: 'Alles löschen',
        body: '„Alle Daten zurücksetzen“ in den Optionen löscht alles, was Stridejar gespeichert hat, und entsperrt deine Apps. Deine Gesundheits\u00ADdaten bleiben unverändert.',
      },
    },
  };
}
