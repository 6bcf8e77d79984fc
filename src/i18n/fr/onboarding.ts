import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createOnboardingStrings({
  formatCount,
  isAndroid,
}: StringContext): Strings['onboarding'] {
  return {
    welcome: {
      walk: { title: 'Remplissez votre bocal', body: 'Vos pas deviennent des minutes.' },
      spend: { title: 'Faites-en bon usage', body: 'Débloquez une app à la fois.' },
      privacy: {
        title: 'Gardez tout pour vous',
        body: 'Aucun compte. Tout reste sur ce téléphone.',
      },
      getStarted: 'Commencer',
      restoreBackup: 'Restaurer mes données',
      restoreFailedTitle: 'Rien n’a été restauré',
      restoredTitle: 'Sauvegarde restaurée',
      restoredBody: (minutes) =>
        `Vous avez ${formatCount(minutes, 'minute', 'minutes')} dans votre bocal. Terminez la configuration, puis choisissez à nouveau vos apps.`,
      continueSetup: 'Continuer',
    },
    permissionSteps: {
      health: {
        title: 'Chaque pas compte',
        body: isAndroid
          ? 'Stridejar lit vos pas dans Santé Connect, y compris ceux de votre montre.'
          : 'Stridejar lit vos pas dans l’app Santé, y compris ceux de votre montre.',
        privacyNote: 'Stridejar lit seulement le total. Il ne modifie jamais vos données de santé.',
      },
      motion: {
        title: 'Voyez votre bocal se remplir',
        body: isAndroid
          ? 'Avec l’accès à l’activité physique, vos pas s’affichent en direct quand Stridejar est ouvert.'
          : 'Avec l’accès à Mouvements et forme, vos pas s’affichent en direct quand Stridejar est ouvert.',
        privacyNote: 'Stridejar compte vos pas. Il ne sait jamais où vous marchez.',
      },
      screenTime: {
        title: 'Vos apps peuvent attendre',
        body: isAndroid
          ? 'Avec le service d’accessibilité, Stridejar bloque les apps de votre choix jusqu’à ce que vous y consacriez des minutes.'
          : 'Avec l’accès à Temps d’écran, Stridejar bloque les apps de votre choix jusqu’à ce que vous y consacriez des minutes.',
        privacyNote: isAndroid
          ? 'Stridejar vérifie seulement quelle app est ouverte. Il ne lit jamais ce que vous voyez ou saisissez.'
          : 'Vos choix restent sur ce téléphone. Stridejar ne voit jamais ce que vous faites dans vos apps.',
      },
    },
    grant: 'Autoriser',
    skip: 'Passer',
    continue: 'Continuer',
    granted: 'Cette étape est terminée.',
    permanentlyDenied: isAndroid
      ? 'L’accès est désactivé. Vous pouvez l’activer à tout moment dans les paramètres du téléphone.'
      : 'L’accès est désactivé. Vous pouvez l’activer à tout moment dans les réglages du téléphone.',
  };
}
