import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createSessionStrings({
  formatCount,
  selectPlural,
}: StringContext): Strings['session'] {
  return {
    picker: {
      title: 'Choisir l’app',
      balance: (minutes) =>
        `Vous avez ${formatCount(minutes, 'minute', 'minutes')} dans votre bocal.`,
      recentApps: 'Récentes',
      otherApps: 'Autres apps',
      allApps: 'Apps protégées',
    },
    review: {
      title: 'Votre session',
      changeApp: 'Changer',
      duration: 'Durée de la session',
      minutesLabel: (minutes) => selectPlural(minutes, 'minute', 'minutes'),
      decrease: 'Une minute de moins',
      increase: 'Une minute de plus',
      balanceBefore: 'Solde actuel',
      balanceAfter: 'Solde après',
      endTime: 'Heure de fin',
      note: 'Vos autres apps restent bloquées. Si vous arrêtez plus tôt, les minutes entières restantes retournent dans votre bocal.',
      confirm: 'Confirmer',
    },
    active: {
      title: 'Session',
      hide: 'Masquer',
      endsAt: (time) => `jusqu’à ${time}`,
      remainingTime: (minutes, seconds) =>
        `Il reste ${formatCount(minutes, 'minute', 'minutes')} et ${formatCount(seconds, 'seconde', 'secondes')}`,
      unblocked: 'Débloquée',
      note: 'Ouvrez l’app et profitez-en. Elle se bloquera une fois le temps écoulé, même si Stridejar est fermé.',
      endEarly: 'Arrêter plus tôt',
      refund: (minutes) => `Vous récupérerez ${formatCount(minutes, 'minute', 'minutes')}.`,
      noRefund: 'Plus de minute entière à récupérer.',
      notificationOffer: {
        title: 'Le temps restant, depuis toutes vos apps',
        message: 'Autorisez les notifications pour garder ce compte à rebours sous les yeux.',
        allow: 'Autoriser',
      },
    },
  };
}
