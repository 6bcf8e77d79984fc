import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createTodayStrings({
  formatCount,
  formatNumber,
  isAndroid,
}: StringContext): Strings['today'] {
  const formatSteps = (steps: number): string => `${formatNumber(steps)} pas`;

  return {
    shareProgress: 'Partager vos progrès',
    balance: {
      label: 'Dans votre bocal',
      unit: 'min',
      inHours: (duration) => `${duration} pour vos apps`,
      summary: (minutes) => `${formatCount(minutes, 'minute', 'minutes')} dans votre bocal`,
    },
    nextCredit: {
      stepsLeft: (steps, minutes) =>
        `Encore ${formatSteps(steps)} pour ${formatNumber(minutes)}\u00A0min`,
      noStepSource: 'Autorisez l’accès à vos pas pour commencer',
      rule: (presetName, steps, minutes) =>
        `${presetName}\u00A0: ${formatNumber(minutes)}\u00A0min pour ${formatSteps(steps)}`,
      editRuleHint: 'Ouvre votre règle de marche',
    },
    steps: { unit: () => 'pas', summary: (steps) => `${formatSteps(steps)} aujourd’hui` },
    milestone: {
      target: (steps) => `Objectif\u00A0: ${formatNumber(steps)}`,
      stepsLeft: (steps) => `Encore ${formatSteps(steps)}`,
      met: 'Objectif atteint',
      share: 'Partager',
    },
    refresh: {
      updatedAt: (time) => `Mise à jour\u00A0: ${time}`,
      never: 'Aucune mise à jour',
      running: 'Mise à jour…',
      hint: 'Recherche de nouveaux pas',
      failed: 'Impossible de lire certains pas. Réessayez dans un instant.',
    },
    streak: {
      current: (days) => `Série de ${formatCount(days, 'jour', 'jours')}`,
      none: 'Commencez une série',
      best: (days) => `Record\u00A0: ${formatCount(days, 'jour', 'jours')}`,
      days: {
        met: (date) => `${date}\u00A0: objectif atteint`,
        inProgress: (date) => `${date}\u00A0: en cours`,
        unmet: (date) => `${date}\u00A0: objectif non atteint`,
        untracked: (date) => `${date}\u00A0: avant vos débuts`,
      },
    },
    session: {
      start: 'Lancer une session',
      view: 'Voir la session',
      runningUntil: (time) => `Votre session dure jusqu’à ${time}.`,
      openApps: 'Choisissez d’abord les apps à protéger.',
      disabledNoBalance: 'Votre bocal est vide. Une balade le remplira.',
      disabledNotAuthorized: 'Réactivez le blocage pour lancer une session.',
    },
    banners: {
      authorizationLost: {
        title: 'Blocage désactivé',
        message: isAndroid
          ? 'Stridejar a été désactivé dans les paramètres d’accessibilité\u00A0: vos apps ne sont plus protégées. Vous gardez vos minutes.'
          : 'L’accès à Temps d’écran a été désactivé\u00A0: vos apps ne sont plus protégées. Vous gardez vos minutes.',
      },
      selectionVoided: {
        title: 'Choisissez à nouveau vos apps',
        message: 'Le téléphone a vidé la liste quand le blocage a été désactivé.',
      },
      openApps: 'Voir les apps',
      protectionError: {
        title: 'Vos apps ne sont peut-être pas bloquées',
        message: 'Le téléphone a refusé la dernière modification.',
      },
      clockBeforeFirstDay: {
        title: 'Vérifiez la date du téléphone',
        message:
          'Elle précède votre premier jour. Vos pas compteront à nouveau dès qu’elle sera correcte.',
      },
    },
    neededFor: {
      health: {
        title: 'Pour compter toute la journée',
        message: isAndroid
          ? 'Autorisez Santé Connect pour compter les pas de votre montre et ceux faits quand Stridejar est fermé.'
          : 'Autorisez l’accès à Santé pour compter tous vos pas, même ceux de votre montre.',
      },
      motion: {
        title: 'Pour voir vos pas en direct',
        message: isAndroid
          ? 'Autorisez l’accès à l’activité physique pour voir votre bocal se remplir à chaque pas.'
          : 'Autorisez Mouvements et forme pour voir votre bocal se remplir à chaque pas.',
      },
      screenTime: {
        title: 'Pour bloquer des apps',
        message: isAndroid
          ? 'Activez Stridejar dans les paramètres d’accessibilité pour protéger les apps de votre choix.'
          : 'Autorisez l’accès à Temps d’écran pour protéger les apps de votre choix.',
      },
    },
    healthNotice: {
      denied: {
        title: isAndroid ? 'Accès à Santé Connect désactivé' : 'Accès à Santé désactivé',
        message: 'Laissez Stridejar lire vos pas pour compter toute la journée.',
      },
      empty: {
        title: isAndroid ? 'Aucun pas reçu de Santé Connect' : 'Aucun pas reçu de Santé',
        message: isAndroid
          ? 'Vérifiez que votre app de sport partage vos pas avec Santé Connect.'
          : 'Vérifiez que Stridejar peut lire vos pas.',
      },
      motionStillCounts: 'Les pas en direct comptent toujours.',
    },
  };
}
