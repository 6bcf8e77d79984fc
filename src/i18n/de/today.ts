import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createTodayStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['today'] {
  const formatSteps = (steps: number): string => formatCount(steps, 'Schritt', 'Schritte');

  return {
    shareProgress: 'Fortschritt teilen',
    balance: {
      label: 'In deinem Glas',
      unit: 'Min.',
      inHours: (duration) => `${duration} für deine Apps`,
      summary: (minutes) => `${formatCount(minutes, 'Minute', 'Minuten')} in deinem Glas`,
    },
    nextCredit: {
      stepsLeft: (steps, minutes) =>
        `Noch ${formatSteps(steps)} für ${formatNumber(minutes)}\u00A0Min.`,
      noStepSource: 'Erlaube den Zugriff auf deine Schritte',
      rule: (presetName, steps, minutes) =>
        `${presetName}: ${formatNumber(minutes)}\u00A0Min. für ${formatSteps(steps)}`,
      editRuleHint: 'Öffnet deine Schrittregel',
    },
    steps: {
      unit: (steps) => selectPlural(steps, 'Schritt', 'Schritte'),
      summary: (steps) => `${formatSteps(steps)} heute`,
    },
    milestone: {
      target: (steps) => `Tagesziel: ${formatNumber(steps)}`,
      stepsLeft: (steps) => `Noch ${formatSteps(steps)}`,
      met: 'Ziel erreicht',
      share: 'Erfolg teilen',
    },
    refresh: {
      updatedAt: (time) => `Stand: ${time}`,
      never: 'Noch nicht aktualisiert',
      running: 'Wird aktualisiert…',
      hint: 'Sucht nach neuen Schritten',
      failed: 'Einige Schritte konnten nicht gelesen werden. Versuch es gleich noch mal.',
    },
    streak: {
      current: (days) => `${formatCount(days, 'Tag', 'Tage')} in Folge`,
      none: 'Starte heute eine Serie',
      best: (days) => `Rekord: ${formatCount(days, 'Tag', 'Tage')}`,
      days: {
        met: (date) => `${date}: Ziel erreicht`,
        inProgress: (date) => `${date}: läuft noch`,
        unmet: (date) => `${date}: Ziel nicht erreicht`,
        untracked: (date) => `${date}: vor deinem Start`,
      },
    },
    session: {
      start: 'Sitzung starten',
      view: 'Sitzung ansehen',
      runningUntil: (time) => `Deine Sitzung läuft bis ${time}.`,
      openApps: 'Wähle zuerst deine Apps.',
      disabledNoBalance: 'Dein Glas ist leer. Ein Spaziergang füllt es.',
      disabledNotAuthorized: 'Schalte zuerst die Sperre wieder ein.',
    },
    banners: {
      authorizationLost: {
        title: 'Die Sperre ist aus',
        message: isAndroid
          ? 'Stridejar wurde in den Bedienungshilfen ausgeschaltet, daher sind deine Apps nicht geschützt. Deine Minuten bleiben dir.'
          : 'Der Zugriff auf die Bildschirmzeit ist aus, daher sind deine Apps nicht geschützt. Deine Minuten bleiben dir.',
      },
      selectionVoided: {
        title: 'Wähle deine Apps neu',
        message: 'Dein Handy hat die Liste geleert, als die Sperre ausgeschaltet wurde.',
      },
      openApps: 'Zu den Apps',
      protectionError: {
        title: 'Deine Apps sind vielleicht nicht gesperrt',
        message: 'Dein Handy hat die letzte Änderung nicht übernommen.',
      },
      clockBeforeFirstDay: {
        title: 'Prüfe das Datum deines Handys',
        message: 'Es liegt vor deinem ersten Tag. Sobald es stimmt, zählen deine Schritte wieder.',
      },
    },
    neededFor: {
      health: {
        title: 'Nötig für alle Schritte des Tages',
        message: isAndroid
          ? 'Mit Health Connect zählen auch Schritte von deiner Uhr und wenn Stridejar geschlossen ist.'
          : 'Erlaube den Zugriff auf Health, damit jeder Schritt zählt, auch von deiner Uhr.',
      },
      motion: {
        title: 'Nötig für Live-Schritte',
        message: isAndroid
          ? 'Erlaube „Körperliche Aktivität“ und sieh, wie sich dein Glas beim Gehen füllt.'
          : 'Erlaube „Bewegung & Fitness“ und sieh, wie sich dein Glas beim Gehen füllt.',
      },
      screenTime: {
        title: 'Nötig zum Sperren von Apps',
        message: isAndroid
          ? 'Schalte Stridejar in den Bedienungshilfen ein, um deine Apps zu schützen.'
          : 'Erlaube den Zugriff auf die Bildschirmzeit, um deine Apps zu schützen.',
      },
    },
    healthNotice: {
      denied: {
        title: isAndroid ? 'Kein Zugriff auf Health Connect' : 'Kein Zugriff auf Health',
        message: 'Lass Stridejar deine Schritte lesen, damit der ganze Tag zählt.',
      },
      empty: {
        title: isAndroid ? 'Keine Schritte aus Health Connect' : 'Keine Schritte aus Health',
        message: isAndroid
          ? 'Prüfe, ob deine Fitness-App ihre Schritte mit Health Connect teilt.'
          : 'Prüfe, ob Stridejar deine Schritte lesen darf.',
      },
      motionStillCounts: 'Live-Schritte zählen weiterhin.',
    },
  };
}
