import type { StringContext } from '../stringContext';

export function createTodayStrings({
  isAndroid,
  formatCount,
  formatNumber,
  selectPlural,
}: StringContext) {
  const formatSteps = (steps: number) => formatCount(steps, 'step', 'steps');

  return {
    shareProgress: 'Share your progress',
    balance: {
      label: 'In your jar',
      unit: 'min',
      inHours: (duration: string) => `${duration} for your apps`,
      summary: (minutes: number) => `${formatCount(minutes, 'minute', 'minutes')} in your jar`,
    },
    nextCredit: {
      stepsLeft: (steps: number, minutes: number) =>
        `${formatSteps(steps)} to your next ${formatNumber(minutes)} min`,
      noStepSource: 'Allow step access to start earning',
      rule: (presetName: string, steps: number, minutes: number) =>
        `${presetName}: ${formatSteps(steps)} earn ${formatNumber(minutes)} min`,
      editRuleHint: 'Opens your walking rule',
    },
    steps: {
      unit: (steps: number) => selectPlural(steps, 'step', 'steps'),
      summary: (steps: number) => `${formatSteps(steps)} today`,
    },
    milestone: {
      target: (steps: number) => `Daily milestone: ${formatNumber(steps)}`,
      stepsLeft: (steps: number) => `${formatSteps(steps)} to go`,
      met: 'Milestone met',
      share: 'Share milestone',
    },
    refresh: {
      updatedAt: (time: string) => `Updated ${time}`,
      never: 'Not updated yet',
      running: 'Updating…',
      hint: 'Checks for new steps',
      failed: 'Some steps couldn’t be read. Try again in a moment.',
    },
    streak: {
      current: (days: number) => `${formatNumber(days)}-day streak`,
      none: 'Start a streak today',
      best: (days: number) => `Best: ${formatCount(days, 'day', 'days')}`,
      days: {
        met: (date: string) => `${date}: milestone met`,
        inProgress: (date: string) => `${date}: in progress`,
        unmet: (date: string) => `${date}: milestone not met`,
        untracked: (date: string) => `${date}: before you started`,
      },
    },
    session: {
      start: 'Start session',
      view: 'View session',
      runningUntil: (time: string) => `Your session runs until ${time}.`,
      openApps: 'First, choose the apps to protect.',
      disabledNoBalance: 'Your jar is empty. A short walk fills it.',
      disabledNotAuthorized: 'Turn blocking back on to start a session.',
    },
    banners: {
      authorizationLost: {
        title: 'Blocking is off',
        message: isAndroid
          ? 'Stridejar was turned off in the accessibility settings, so your apps aren’t protected. Your minutes are safe.'
          : 'Screen Time access was turned off, so your apps aren’t protected. Your minutes are safe.',
      },
      selectionVoided: {
        title: 'Choose your apps again',
        message: 'Your phone cleared the list when blocking was turned off.',
      },
      openApps: 'Go to Apps',
      protectionError: {
        title: 'Your apps may not be blocked',
        message: 'Your phone didn’t accept the last change.',
      },
      clockBeforeFirstDay: {
        title: 'Check your phone’s date',
        message: 'It’s earlier than the day you started. Steps count again once the date is right.',
      },
    },
    neededFor: {
      health: {
        title: 'Needed for all-day steps',
        message: isAndroid
          ? 'Allow Health Connect to count steps from your watch and while Stridejar is closed.'
          : 'Allow Health access to count every step, including those from your watch.',
      },
      motion: {
        title: 'Needed for live steps',
        message: isAndroid
          ? 'Allow physical activity to see your jar fill as you walk.'
          : 'Allow Motion & Fitness to see your jar fill as you walk.',
      },
      screenTime: {
        title: 'Needed for blocking apps',
        message: isAndroid
          ? 'Turn on Stridejar in the accessibility settings to protect the apps you choose.'
          : 'Allow Screen Time access to protect the apps you choose.',
      },
    },
    healthNotice: {
      denied: {
        title: isAndroid ? 'Health Connect access is off' : 'Health access is off',
        message: 'Let Stridejar read your steps to count the whole day.',
      },
      empty: {
        title: isAndroid ? 'No steps from Health Connect' : 'No steps from Health',
        message: isAndroid
          ? 'Check that your fitness app shares its steps with Health Connect.'
          : 'Check that Stridejar may read your steps.',
      },
      motionStillCounts: 'Live steps still count.',
    },
  };
}
