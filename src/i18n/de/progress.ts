import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createProgressStrings({
  formatCount,
  formatNumber,
  selectPlural,
}: StringContext): Strings['progress'] {
  return {
    title: 'Fortschritt',
    share: 'Fortschritt teilen',
    rangeLabel: 'Zeitraum',
    milestoneMet: 'Ziel erreicht',
    stepsToday: 'Schritte heute',
    balance: 'Min. verfügbar',
    averageSteps: 'Schritte pro Tag',
    bestStreak: 'Längste Serie',
    minutesEarned: 'Min. verdient',
    minutesSpent: 'Min. genutzt',
    chart: {
      title: 'Tägliche Schritte',
      milestoneLine: (steps) => `Ziel: ${formatCount(steps, 'Schritt', 'Schritte')}`,
      description: (dayCount, highestSteps, metDayCount) =>
        `Tägliche Schritte über ${formatCount(dayCount, 'Tag', 'Tage')}. Dein bester Tag hatte ${formatCount(highestSteps, 'Schritt', 'Schritte')}. Dein Ziel hast du an ${formatCount(metDayCount, 'Tag', 'Tagen')} erreicht.`,
      emptyTitle: 'Noch keine Schritte',
      emptyBody: 'Dreh eine kleine Runde und sieh deinen ersten Balken wachsen.',
    },
    dayList: {
      title: 'Tag für Tag',
      today: 'Heute',
      yesterday: 'Gestern',
      minutes: (minutesEarned, minutesSpent) =>
        `${formatNumber(minutesEarned)} Min. verdient · ${formatNumber(minutesSpent)} genutzt`,
      firstDayHint: 'Heute ist Tag eins. Mit jedem Tag kommt ein Balken dazu.',
    },
    loadError: {
      title: 'Dein Fortschritt wurde nicht geladen',
      body: 'Es wurde nichts geändert. Versuch es bitte noch mal.',
    },
    dayDetail: {
      stepsLabel: (steps) => selectPlural(steps, 'Schritt', 'Schritte'),
      milestoneProgress: (steps, milestoneSteps) =>
        `Tagesziel: ${formatNumber(steps)} von ${formatCount(milestoneSteps, 'Schritt', 'Schritten')}`,
      credits: 'Minuten fürs Gehen',
      noCredits: 'An diesem Tag gab es keine Minuten.',
      noCreditsToday: 'Heute noch keine Minuten. Ein kurzer Spaziergang ändert das.',
      lateCredit: 'Nachgetragen',
      sessions: 'Sitzungen',
      noSessions: 'Keine Sitzungen an diesem Tag.',
      noSessionsToday: 'Heute noch keine Sitzungen.',
      restoredApp: 'App aus deinem Backup',
      sessionRunning: 'Läuft gerade',
      sessionRefund: (minutesBooked, minutesRefunded) =>
        `${formatNumber(minutesRefunded)} von ${formatNumber(minutesBooked)} Min. zurück`,
      untrackedTitle: 'Keine Daten für diesen Tag',
      untrackedBody: 'Geh zurück und wähle einen anderen Tag.',
    },
  };
}
