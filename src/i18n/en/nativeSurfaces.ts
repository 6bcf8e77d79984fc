import type { StringContext } from '../stringContext';

export function createNativeSurfaceStrings({ formatCount, selectPlural }: StringContext) {
  return {
    widget: {
      stepsLabel: (steps: number) => selectPlural(steps, 'step today', 'steps today'),
      stepsToMilestone: (steps: number) => `${formatCount(steps, 'step', 'steps')} to go`,
      milestoneMet: 'Milestone met',
      balanceLabel: 'in your jar',
    },
    blockScreen: {
      title: 'Walk now, scroll later.',
      balance: (minutes: number) =>
        `You have ${formatCount(minutes, 'minute', 'minutes')} in your jar.`,
      stepsToNextCredit: (steps: number, minutes: number) =>
        `Your jar is empty. Walk ${formatCount(steps, 'step', 'steps')} to earn ${formatCount(minutes, 'minute', 'minutes')}.`,
      startSession: 'Start a session',
      openStridejar: 'Open Stridejar',
      close: 'Not now',
      openManuallyHint: 'Open Stridejar to start a session.',
      notificationTitle: 'Ready when you are',
      notificationBody: 'Tap to continue in Stridejar.',
    },
    countdown: {
      title: 'Session running',
      finishedTitle: 'Session over',
      channelName: 'Session countdown',
    },
    reminder: {
      title: 'Time for an evening stroll?',
      body: (milestoneSteps: number) =>
        `See how today is going. Any day with ${formatCount(milestoneSteps, 'step', 'steps')} counts toward your streak.`,
      channelName: 'Evening reminder',
    },
  };
}
