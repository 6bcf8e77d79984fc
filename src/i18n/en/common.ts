import type { StringContext } from '../stringContext';

export function createCommonStrings({ formatCount, formatNumber }: StringContext) {
  return {
    appName: 'Stridejar',
    tagline: 'Walk now, scroll later.',
    back: 'Back',
    cancel: 'Cancel',
    retry: 'Retry',
    openSettings: 'Open Settings',
    unknownApp: 'App',
    stepPosition: (position: number, count: number) =>
      `Step ${formatNumber(position)} of ${formatNumber(count)}`,
    toasts: {
      credit: (duration: string) => `+${duration}`,
      sessionEnded: 'Session ended.',
      sessionRefunded: (minutes: number) =>
        `Session ended. ${formatCount(minutes, 'minute is', 'minutes are')} back in your jar.`,
    },
    tabs: { today: 'Today', apps: 'Apps', progress: 'Progress', settings: 'Settings' },
  };
}
