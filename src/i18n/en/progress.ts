import type { StringContext } from '../stringContext';

export function createProgressStrings({ formatCount, formatNumber, selectPlural }: StringContext) {
  return {
    title: 'Progress',
    share: 'Share your progress',
    rangeLabel: 'Period',
    milestoneMet: 'Milestone met',
    stepsToday: 'Steps today',
    balance: 'Minutes available',
    averageSteps: 'Average steps',
    bestStreak: 'Best streak',
    minutesEarned: 'Minutes earned',
    minutesSpent: 'Minutes spent',
    chart: {
      title: 'Daily steps',
      milestoneLine: (steps: number) => `${formatNumber(steps)}-step milestone`,
      description: (dayCount: number, highestSteps: number, metDayCount: number) =>
        `Daily steps for the last ${formatCount(dayCount, 'day', 'days')}. Your best day had ${formatCount(highestSteps, 'step', 'steps')}. You met the milestone on ${formatCount(metDayCount, 'day', 'days')}.`,
      emptyTitle: 'No steps here yet',
      emptyBody: 'Take a short walk and watch your first bar grow.',
    },
    dayList: {
      title: 'Day by day',
      today: 'Today',
      yesterday: 'Yesterday',
      minutes: (minutesEarned: number, minutesSpent: number) =>
        `${formatNumber(minutesEarned)} min earned · ${formatNumber(minutesSpent)} spent`,
      firstDayHint: 'This is day one. Each new day adds a bar to your chart.',
    },
    loadError: {
      title: 'Your progress didn’t load',
      body: 'Nothing has been changed. Please try again.',
    },
    dayDetail: {
      stepsLabel: (steps: number) => selectPlural(steps, 'step', 'steps'),
      milestoneProgress: (steps: number, milestoneSteps: number) =>
        `${formatNumber(steps)} of ${formatNumber(milestoneSteps)} milestone steps`,
      credits: 'Minutes from walking',
      noCredits: 'No minutes earned on this day.',
      noCreditsToday: 'No minutes yet today. A short walk will change that.',
      lateCredit: 'Synced late',
      sessions: 'Sessions',
      noSessions: 'No sessions on this day.',
      noSessionsToday: 'No sessions yet today.',
      restoredApp: 'App from your backup',
      sessionRunning: 'Running now',
      sessionRefund: (minutesBooked: number, minutesRefunded: number) =>
        `${formatNumber(minutesRefunded)} of ${formatNumber(minutesBooked)} min refunded`,
      untrackedTitle: 'Nothing saved for this day',
      untrackedBody: 'Go back and choose another day.',
    },
  };
}
