import type { StringContext } from '../stringContext';

export function createOnboardingStrings({ formatCount, isAndroid }: StringContext) {
  return {
    welcome: {
      walk: { title: 'Walk to fill your jar', body: 'Your steps turn into minutes.' },
      spend: { title: 'Spend it on purpose', body: 'Unlock one app at a time.' },
      privacy: { title: 'Keep it to yourself', body: 'No account. It all stays on this phone.' },
      getStarted: 'Get started',
      restoreBackup: 'Restore a backup',
      restoreFailedTitle: 'Nothing was restored',
      restoredTitle: 'Backup restored',
      restoredBody: (minutes: number) =>
        `You have ${formatCount(minutes, 'minute', 'minutes')} in your jar. Finish the setup, then choose your apps again.`,
      continueSetup: 'Continue setup',
    },
    permissionSteps: {
      health: {
        title: 'Make every step count',
        body: isAndroid
          ? 'Stridejar reads your steps from Health Connect, including those from your watch.'
          : 'Stridejar reads your steps from Apple Health, including those from your watch.',
        privacyNote: 'Stridejar only reads your count. It never changes your health data.',
      },
      motion: {
        title: 'Watch your jar fill up',
        body: isAndroid
          ? 'With access to physical activity, your steps show up live while Stridejar is open.'
          : 'With access to Motion & Fitness, your steps show up live while Stridejar is open.',
        privacyNote: 'Stridejar counts your steps. It never knows where you walk.',
      },
      screenTime: {
        title: 'Let your apps wait',
        body: isAndroid
          ? 'With accessibility access, Stridejar blocks the apps you choose until you spend minutes on them.'
          : 'With Screen Time access, Stridejar blocks the apps you choose until you spend minutes on them.',
        privacyNote: isAndroid
          ? 'Stridejar only checks which app is open. It never reads what you see or type.'
          : 'Your choices stay on this phone. Stridejar never sees what you do in your apps.',
      },
    },
    grant: 'Grant',
    skip: 'Skip',
    continue: 'Continue',
    granted: 'This step is done.',
    permanentlyDenied: 'Access is off. You can turn it on in your phone’s settings, now or later.',
  };
}
