import type { StringContext } from '../stringContext';

export function createStrictModeStrings({ formatCount }: StringContext) {
  return {
    availableIn: (seconds: number) => `Wait ${formatCount(seconds, 'second', 'seconds')}`,
    changes: {
      removeApps: {
        title: 'Stop protecting these apps?',
        message:
          'The apps you removed will open freely. Strict mode gives you a moment to be sure.',
        confirm: 'Remove apps',
      },
      loosenRule: {
        title: 'Switch to an easier rule?',
        message: 'Each step will earn more minutes. Strict mode gives you a moment to be sure.',
        confirm: 'Save easier rule',
      },
      reset: {
        title: 'Reset all data?',
        message:
          'This erases your steps, minutes and settings for good, and unblocks all apps. Strict mode gives you a moment to be sure.',
        confirm: 'Erase everything',
      },
      disableStrictMode: {
        title: 'Turn off strict mode?',
        message: 'Removing apps, easing your rule and resetting will no longer have a wait.',
        confirm: 'Turn off',
      },
    },
  };
}
