import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createNativeSurfaceStrings({
  formatCount,
  formatNumber,
}: StringContext): Strings['nativeSurfaces'] {
  return {
    widget: {
      stepsLabel: () => 'pas aujourd’hui',
      stepsToMilestone: (steps) => `Encore ${formatNumber(steps)} pas`,
      milestoneMet: 'Objectif atteint',
      balanceLabel: 'dans votre bocal',
    },
    blockScreen: {
      title: 'Marchez d’abord, scrollez ensuite.',
      balance: (minutes) =>
        `Vous avez ${formatCount(minutes, 'minute', 'minutes')} dans votre bocal.`,
      stepsToNextCredit: (steps, minutes) =>
        `Votre bocal est vide. Faites ${formatNumber(steps)} pas pour gagner ${formatCount(minutes, 'minute', 'minutes')}.`,
      startSession: 'Lancer une session',
      openStridejar: 'Ouvrir Stridejar',
      close: 'Plus tard',
      openManuallyHint: 'Ouvrez Stridejar pour lancer une session.',
      notificationTitle: 'Quand vous voulez',
      notificationBody: 'Touchez pour continuer dans Stridejar.',
    },
    countdown: {
      title: 'Session en cours',
      finishedTitle: 'Session terminée',
      channelName: 'Compte à rebours de la session',
    },
    reminder: {
      title: 'Une petite balade ce soir\u00A0?',
      body: (milestoneSteps) =>
        `Voyez où vous en êtes. Chaque journée à ${formatNumber(milestoneSteps)} pas compte pour votre série.`,
      channelName: 'Rappel du soir',
    },
  };
}
