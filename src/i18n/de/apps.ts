import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createAppsStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['apps'] {
  return {
    title: 'Apps',
    edit: 'Bearbeiten',
    chooseApps: 'Apps wählen',
    selectedCountLabel: (count) => selectPlural(count, 'App gewählt', 'Apps gewählt'),
    protectedCountLabel: (count) => selectPlural(count, 'App geschützt', 'Apps geschützt'),
    categoryCountLabel: (count) => selectPlural(count, 'Kategorie', 'Kategorien'),
    listTitle: 'Deine Apps',
    status: { blocked: 'Gesperrt', inSession: 'Sitzung läuft', notBlocked: 'Nicht gesperrt' },
    note: 'Neue Apps einer gewählten Kategorie kommen nicht automatisch dazu. Websites werden nicht unterstützt.',
    empty: {
      title: 'Noch keine Apps geschützt',
      message: 'Wähle die Apps, die mehr Zeit kosten, als dir lieb ist. Deine Schritte öffnen sie.',
      permissionHint: isAndroid
        ? 'Zuerst bitten wir um Zugriff auf die Bedienungshilfen.'
        : 'Zuerst bitten wir um Zugriff auf die Bildschirmzeit.',
    },
    voided: {
      title: 'Wähle deine Apps neu',
      message:
        'Dein Handy hat deine Auswahl vergessen, als der Zugriff aus war. Deine Minuten bleiben dir.',
    },
    accessOff: {
      title: isAndroid
        ? 'Kein Zugriff auf die Bedienungshilfen'
        : 'Kein Zugriff auf die Bildschirmzeit',
      message: 'Stridejar braucht ihn, um deine Apps zu sperren.',
      readOnlyMessage:
        'Ohne ihn sind deine Apps nicht gesperrt und du kannst die Auswahl nicht ändern.',
      turnOn: 'Wieder einschalten',
    },
    picker: {
      title: 'Apps wählen',
      search: 'Apps suchen',
      clearSearch: 'Suche löschen',
      save: (count) => `${formatCount(count, 'App', 'Apps')} schützen`,
      saveEmpty: 'Keine App mehr schützen',
      nothingSelected: 'Wähle eine App aus',
      selectedCount: (selectedCount, totalCount) =>
        `${formatNumber(selectedCount)} von ${formatNumber(totalCount)}`,
      loading: 'Deine Apps werden gesucht…',
      errorTitle: 'Deine Apps wurden nicht geladen',
      errorMessage: 'Es wurde nichts geändert. Versuch es bitte noch mal.',
      noMatchTitle: 'Keine Apps gefunden',
      noMatchMessage:
        'Versuch einen anderen Namen. Wichtige Apps wie Telefon und Einstellungen bleiben immer frei und fehlen daher in der Liste.',
      categories: {
        social: 'Soziale Medien',
        video: 'Video',
        games: 'Spiele',
        audio: 'Musik & Audio',
        photos: 'Fotos',
        news: 'Nachrichten',
        maps: 'Karten & Reisen',
        productivity: 'Produktivität',
        other: 'Sonstige',
      },
    },
    disclosure: {
      title: 'Zugriff auf Bedienungs\u00ADhilfen',
      introduction:
        'Stridejar nutzt die Bedienungshilfen von Android, um die Apps deiner Wahl zu sperren, auch wenn Stridejar geschlossen ist.',
      readsTitle: 'Was es sieht',
      readsMessage:
        'Den Namen jeder App auf deinem Bildschirm. Öffnet sich eine geschützte App, verlässt Stridejar sie und zeigt seinen Sperrhinweis.',
      ignoresTitle: 'Was es nie liest',
      ignoresMessage: 'Deine Nachrichten, Passwörter, Eingaben oder andere Inhalte einer App.',
      privacyTitle: 'Wohin die Daten gehen',
      privacyMessage:
        'Nirgendwohin. Sie werden weder gespeichert noch geteilt und verlassen nie dieses Handy.',
      nextStep:
        'Wähle auf dem nächsten Bildschirm Stridejar und schalte es ein. Ist es schon an, schalte es aus und wieder ein.',
      restrictedHint:
        'Der Schalter ist gesperrt? Öffne die App-Info von Stridejar und wähle im Menü „Eingeschränkte Einstellungen zulassen“.',
      accept: 'Zustimmen',
      decline: 'Ablehnen',
    },
  };
}
