import type { StringContext } from '../stringContext';

export function createSessionStrings({ formatCount, selectPlural }: StringContext) {
  return {
    picker: {
      title: 'Choose an app',
      balance: (minutes: number) =>
        `You have ${formatCount(minutes, 'minute', 'minutes')} in your jar.`,
      recentApps: 'Recent',
      otherApps: 'Other apps',
      allApps: 'Protected apps',
    },
    review: {
      title: 'Review session',
      changeApp: 'Change',
      duration: 'Session length',
      minutesLabel: (minutes: number) => selectPlural(minutes, 'minute', 'minutes'),
      decrease: 'One minute less',
      increase: 'One minute more',
      balanceBefore: 'Balance now',
      balanceAfter: 'Balance after',
      endTime: 'Ends at',
      note: 'Your other apps stay blocked. End early, and the whole minutes left go back in your jar.',
      confirm: 'Confirm',
    },
    active: {
      title: 'Session',
      hide: 'Hide',
      endsAt: (time: string) => `until ${time}`,
      remainingTime: (minutes: number, seconds: number) =>
        `${formatCount(minutes, 'minute', 'minutes')} and ${formatCount(seconds, 'second', 'seconds')} left`,
      unblocked: 'Unblocked',
      note: 'Switch to the app and enjoy. It’s blocked again when time is up, even with Stridejar closed.',
      endEarly: 'End Early',
      refund: (minutes: number) =>
        `End now and get ${formatCount(minutes, 'minute', 'minutes')} back.`,
      noRefund: 'Less than a minute left, so no refund.',
      notificationOffer: {
        title: 'See the time left from any app',
        message: 'Allow notifications to keep this countdown in your notification shade.',
        allow: 'Allow notifications',
      },
    },
  };
}
