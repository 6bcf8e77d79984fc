import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createSessionStrings({
  formatCount,
  selectPlural,
}: StringContext): Strings['session'] {
  return {
    picker: {
      title: 'App wählen',
      balance: (minutes) => `Du hast ${formatCount(minutes, 'Minute', 'Minuten')} in deinem Glas.`,
      recentApps: 'Zuletzt genutzt',
      otherApps: 'Weitere Apps',
      allApps: 'Geschützte Apps',
    },
    review: {
      title: 'Deine Sitzung',
      changeApp: 'Ändern',
      duration: 'Dauer der Sitzung',
      minutesLabel: (minutes) => selectPlural(minutes, 'Minute', 'Minuten'),
      decrease: 'Eine Minute weniger',
      increase: 'Eine Minute mehr',
      balanceBefore: 'Guthaben jetzt',
      balanceAfter: 'Guthaben danach',
      endTime: 'Endet um',
      note: 'Deine anderen Apps bleiben gesperrt. Hörst du früher auf, kommen die übrigen vollen Minuten zurück ins Glas.',
      confirm: 'Bestätigen',
    },
    active: {
      title: 'Sitzung',
      hide: 'Schließen',
      endsAt: (time) => `bis ${time}`,
      remainingTime: (minutes, seconds) =>
        `Noch ${formatCount(minutes, 'Minute', 'Minuten')} und ${formatCount(seconds, 'Sekunde', 'Sekunden')}`,
      unblocked: 'Entsperrt',
      note: 'Wechsle zur App, viel Spaß! Ist die Zeit um, wird sie wieder gesperrt, auch wenn Stridejar geschlossen ist.',
      endEarly: 'Früher beenden',
      refund: (minutes) => `Du bekommst ${formatCount(minutes, 'Minute', 'Minuten')} zurück.`,
      noRefund: 'Nur volle Minuten gibt es zurück.',
      notificationOffer: {
        title: 'Die Restzeit immer im Blick',
        message: 'Erlaube Benachrichtigungen, um diesen Countdown auch in anderen Apps zu sehen.',
        allow: 'Erlauben',
      },
    },
  };
}
