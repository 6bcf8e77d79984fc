import type { StringContext } from '../stringContext';

export function createShareStrings({ formatNumber, selectPlural, isAndroid }: StringContext) {
  return {
    title: 'Share progress',
    share: 'Share',
    noStatsHint: 'Choose at least one stat to share.',
    previewLabel: (widthPx: number, heightPx: number) =>
      `Card preview, ${widthPx} × ${heightPx} pixels`,
    statsTitle: 'On your card',
    stats: {
      steps: 'Steps today',
      streak: 'Streak',
      minutesEarned: 'Minutes earned',
      milestone: 'Milestone',
    },
    formatTitle: 'Format',
    formats: { square: 'Square', story: 'Story' },
    themeTitle: 'Theme',
    themes: { light: 'Light', dark: 'Dark', vivid: 'Vivid' },
    card: {
      storeInvitation: isAndroid
        ? 'Get Stridejar on Google Play'
        : 'Get Stridejar on the App Store',
      qrCodeLabel: 'QR code for the store link',
      percent: (percent: number) => `${formatNumber(percent)}%`,
      // Each caption follows a large number, and has room for two lines of 16 characters.
      stepsCaption: (steps: number) => selectPlural(steps, 'step today', 'steps today'),
      streakCaption: (dayCount: number) => selectPlural(dayCount, 'day streak', 'day streak'),
      minutesCaption: (minutes: number) =>
        selectPlural(minutes, 'minute earned today', 'minutes earned today'),
      milestoneMetCaption: 'step milestone met',
      milestoneProgressCaption: (milestoneSteps: number) =>
        `of my ${formatNumber(milestoneSteps)}-step milestone`,
    },
  };
}
