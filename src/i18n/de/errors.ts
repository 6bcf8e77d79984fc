import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createErrorStrings({
  formatCount,
  formatNumber,
  isAndroid,
}: StringContext): Strings['errors'] {
  return {
    byCode: {
      invalid_rule: 'Diese Regel lässt sich nicht speichern. Prüfe Schritte und Minuten.',
      invalid_settings: 'Die Einstellung wurde nicht gespeichert.',
      invalid_duration: 'Wähle eine Dauer zwischen 1 Minute und 2 Stunden.',
      insufficient_balance: 'So viele Minuten sind noch nicht in deinem Glas.',
      session_already_active: 'Es läuft schon eine Sitzung.',
      app_not_selected: 'Diese App ist nicht mehr geschützt.',
      not_authorized: isAndroid
        ? 'Schalte Stridejar zuerst in den Bedienungshilfen ein.'
        : 'Erlaube zuerst den Zugriff auf die Bildschirmzeit.',
      too_many_apps: (count, limit) =>
        `Du hast ${formatCount(count, 'App', 'Apps')} gewählt, dieses Handy kann aber höchstens ${formatNumber(limit)} sperren. Deine Liste bleibt unverändert.`,
      session_start_failed: 'Die Sitzung konnte nicht starten. Deine Minuten sind zurück im Glas.',
      session_end_failed:
        'Die Sitzung ließ sich nicht beenden und läuft weiter. Versuch es noch mal.',
      protection_failed: 'Deine Apps ließen sich nicht sperren. Versuch es noch mal.',
      reset_failed:
        'Das Zurücksetzen hat nicht geklappt, deine Daten sind noch da. Versuch es noch mal.',
      confirmation_too_early: 'Nur noch ein paar Sekunden.',
      notifications_denied: isAndroid
        ? 'Erlaube Benach\u00ADrichtigungen in den Einstellungen deines Handys, um erinnert zu werden.'
        : 'Erlaube Mitteilungen in den Einstellungen deines Handys, um erinnert zu werden.',
      wheelchair_permission_denied: isAndroid
        ? 'Erlaube Rollstuhlschübe in Health Connect, damit sie zählen.'
        : 'Erlaube Schübe in der Health-App, damit sie zählen.',
      backup_too_large: (sizeMb, limitMb) =>
        `Die Datei ist mit ${formatNumber(sizeMb)} MB zu groß. Ein Backup darf höchstens ${formatNumber(limitMb)} MB haben.`,
      backup_truncated: 'Das Backup ist unvollständig. Kopiere oder exportiere es noch mal.',
      backup_foreign: 'Diese Datei ist kein Stridejar-Backup.',
      backup_newer:
        'Das Backup stammt aus einer neueren Version. Aktualisiere Stridejar und versuch es noch mal.',
      backup_inconsistent: 'Das Backup ist beschädigt: Seine Zahlen passen nicht zusammen.',
      database_not_empty: 'Ein Backup lässt sich nur vor der Einrichtung von Stridejar laden.',
      database_newer:
        'Deine Daten stammen aus einer neueren Version. Aktualisiere Stridejar, um sie zu öffnen.',
      storage_failed:
        'Das wurde nicht gespeichert. Prüfe den freien Speicher und versuch es noch mal.',
      share_failed: 'Das Teilen hat nicht geklappt. Versuch es noch mal.',
      unexpected: 'Etwas ist schiefgelaufen. Versuch es noch mal.',
    },
    crash: {
      title: 'Etwas ist schiefgelaufen',
      message: 'Diese Ansicht ließ sich nicht anzeigen. Deine Schritte und Minuten bleiben dir.',
    },
    database: {
      unreadable: {
        title: 'Deine Daten lassen sich nicht öffnen',
        message:
          'Es wurde nichts gelöscht. Prüfe den freien Speicher und versuch es noch mal. Hilft das nicht, setze alles zurück, um neu anzufangen und deine Apps zu entsperren.',
      },
      newer: {
        title: 'Stridejar braucht ein Update',
        message:
          'Deine Daten stammen aus einer neueren Version. Aktualisiere Stridejar, um sie zu behalten, oder setze alles zurück, um neu anzufangen und deine Apps zu entsperren.',
      },
      retryFailed: 'Deine Daten lassen sich noch immer nicht öffnen.',
    },
  };
}
