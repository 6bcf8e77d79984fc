import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createNativeSurfaceStrings({
  formatCount,
  selectPlural,
}: StringContext): Strings['nativeSurfaces'] {
  return {
    widget: {
      stepsLabel: (steps) => selectPlural(steps, 'Schritt heute', 'Schritte heute'),
      stepsToMilestone: (steps) => `Noch ${formatCount(steps, 'Schritt', 'Schritte')}`,
      milestoneMet: 'Ziel erreicht',
      balanceLabel: 'in deinem Glas',
    },
    blockScreen: {
      title: 'Erst gehen, dann scrollen.',
      balance: (minutes) => `Du hast ${formatCount(minutes, 'Minute', 'Minuten')} in deinem Glas.`,
      stepsToNextCredit: (steps, minutes) =>
        `Dein Glas ist leer. Geh ${formatCount(steps, 'Schritt', 'Schritte')} und verdiene dir ${formatCount(minutes, 'Minute', 'Minuten')}.`,
      startSession: 'Sitzung starten',
      openStridejar: 'Stridejar öffnen',
      close: 'Nicht jetzt',
      openManuallyHint: 'Öffne Stridejar, um eine Sitzung zu starten.',
      notificationTitle: 'Bereit, wenn du es bist',
      notificationBody: 'Tippe, um in Stridejar weiterzumachen.',
    },
    countdown: {
      title: 'Sitzung läuft',
      finishedTitle: 'Sitzung beendet',
      channelName: 'Sitzungs-Countdown',
    },
    reminder: {
      title: 'Zeit für einen Abendspaziergang?',
      body: (milestoneSteps) =>
        `Schau, wie dein Tag läuft. Jeder Tag mit ${formatCount(milestoneSteps, 'Schritt', 'Schritten')} zählt für deine Serie.`,
      channelName: 'Erinnerung am Abend',
    },
  };
}
