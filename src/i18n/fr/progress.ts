import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createProgressStrings({
  formatCount,
  formatNumber,
}: StringContext): Strings['progress'] {
  return {
    title: 'Progrès',
    share: 'Partager vos progrès',
    rangeLabel: 'Période',
    milestoneMet: 'Objectif atteint',
    stepsToday: 'Pas du jour',
    balance: 'Min disponibles',
    averageSteps: 'Pas par jour',
    bestStreak: 'Meilleure série',
    minutesEarned: 'Minutes gagnées',
    minutesSpent: 'Minutes utilisées',
    chart: {
      title: 'Pas quotidiens',
      milestoneLine: (steps) => `Objectif\u00A0: ${formatNumber(steps)} pas`,
      description: (dayCount, highestSteps, metDayCount) =>
        `Pas quotidiens sur ${formatCount(dayCount, 'jour', 'jours')}. Votre meilleure journée compte ${formatNumber(highestSteps)} pas. Vous avez atteint l’objectif ${formatNumber(metDayCount)} fois.`,
      emptyTitle: 'Aucun pas pour l’instant',
      emptyBody: 'Faites un petit tour et regardez votre première barre grandir.',
    },
    dayList: {
      title: 'Jour après jour',
      today: 'Aujourd’hui',
      yesterday: 'Hier',
      minutes: (minutesEarned, minutesSpent) =>
        `${formatCount(minutesEarned, 'min gagnée', 'min gagnées')} · ${formatCount(minutesSpent, 'utilisée', 'utilisées')}`,
      firstDayHint: 'C’est votre premier jour. Chaque journée ajoute une barre au graphique.',
    },
    loadError: {
      title: 'Impossible de charger vos progrès',
      body: 'Rien n’a été modifié. Veuillez réessayer.',
    },
    dayDetail: {
      stepsLabel: () => 'pas',
      milestoneProgress: (steps, milestoneSteps) =>
        `Objectif\u00A0: ${formatNumber(steps)} pas sur ${formatNumber(milestoneSteps)}`,
      credits: 'Minutes gagnées en marchant',
      noCredits: 'Aucune minute gagnée ce jour-là.',
      noCreditsToday: 'Aucune minute pour l’instant. Une petite balade suffira.',
      lateCredit: 'Ajouté plus tard',
      sessions: 'Sessions',
      noSessions: 'Aucune session ce jour-là.',
      noSessionsToday: 'Aucune session pour l’instant.',
      restoredApp: 'App de votre sauvegarde',
      sessionRunning: 'En cours',
      sessionRefund: (minutesBooked, minutesRefunded) =>
        `${formatCount(minutesRefunded, 'min rendue', 'min rendues')} sur ${formatNumber(minutesBooked)}`,
      untrackedTitle: 'Aucune donnée pour ce jour',
      untrackedBody: 'Revenez en arrière et choisissez un autre jour.',
    },
  };
}
