import type { StringContext } from '../stringContext';

export function createSettingsStrings({ formatCount, isAndroid }: StringContext) {
  return {
    walking: {
      title: 'Walking',
      wheelchairPushes: 'Count wheelchair pushes as steps',
      wheelchairPushesHint: 'Applies from today onward.',
      strictMode: 'Strict mode',
      strictModeHint: (seconds: number) =>
        `Wait ${formatCount(seconds, 'second', 'seconds')} before you remove apps, ease your rule, reset or turn this off.`,
    },
    reminder: {
      title: 'Reminder',
      toggle: 'Evening reminder',
      hint: (milestoneSteps: number) =>
        `Skipped once you reach ${formatCount(milestoneSteps, 'step', 'steps')}.`,
      time: 'Reminder time',
      deniedTitle: 'Notifications are off',
    },
    display: {
      title: 'Display',
      appearance: 'Appearance',
      appearances: { system: 'System', light: 'Light', dark: 'Dark' },
      language: 'Language',
      systemLanguage: 'Phone language',
    },
    permissions: {
      title: 'Permissions',
      statuses: {
        unknown: 'Checking…',
        notRequested: 'Not set up',
        granted: 'On',
        denied: 'Off',
        permanentlyDenied: 'Off',
        unavailable: 'Unavailable',
      },
      noStepsFound: 'No steps found',
      fixHints: {
        install: 'Tap to install or update.',
        request: 'Tap to allow.',
        openSettings: 'Tap to open your phone’s settings.',
      },
    },
    data: {
      title: 'Your data',
      exportBackup: 'Export a backup',
      exportBackupHint: 'For moving to a new phone.',
      exportHistory: 'Export daily history',
      exportHistoryHint: 'A CSV file for spreadsheets.',
    },
    reset: {
      action: 'Reset all data',
      title: 'Reset all data?',
      message:
        'This erases your minutes, history and settings, and unblocks all your apps. It can’t be undone.',
      backupHint: 'To keep a copy, export a backup first.',
      confirm: 'Erase everything',
    },
    version: (version: string) => `Stridejar ${version}`,
    privacy: {
      title: 'Privacy',
      headline: 'Your data stays on this phone',
      summary: 'Stridejar has no account, no ads, no analytics and no purchases.',
      steps: {
        title: 'Your steps',
        body: isAndroid
          ? 'Stridejar reads step counts from Health Connect and your phone’s step sensor, and wheelchair pushes if you turn them on. It never writes health data or uses your location.'
          : 'Stridejar reads step counts from Apple Health and your phone’s motion sensor, and wheelchair pushes if you turn them on. It never writes health data or uses your location.',
      },
      apps: {
        title: 'Your apps',
        body: isAndroid
          ? 'Stridejar lists your installed apps so that you can choose among them. Its accessibility service only checks which app is open, and never reads what you see or type.'
          : 'Screen Time blocks the apps you choose. Stridejar never sees what you do in them.',
      },
      storage: {
        title: 'What is saved',
        body: 'Your daily steps, minutes, sessions, chosen apps and settings are saved on this phone. Your history is left out of the phone’s own backups.',
      },
      sharing: {
        title: 'What leaves your phone',
        body: 'Only what you share yourself: a card, a backup or your daily history. Exported files are not encrypted, so keep them somewhere you trust.',
      },
      deletion: {
        title: 'Erasing it all',
        body: '“Reset all data” in Settings erases everything Stridejar has saved and unblocks your apps. Your health data is left as it is.',
      },
    },
  };
}
