import type { StringContext } from '../stringContext';

export function createCommonStrings({ formatNumber }: StringContext) {
  return {
    appName: 'Stridejar',
    tagline: 'Walk now, scroll later.',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    retry: 'Retry',
    openSettings: 'Open Settings',
    unknownApp: 'App',
    stepPosition: (position: number, count: number) =>
      `Step ${formatNumber(position)} of ${formatNumber(count)}`,
    tabs: { today: 'Today', apps: 'Apps', progress: 'Progress', settings: 'Settings' },
  };
}
