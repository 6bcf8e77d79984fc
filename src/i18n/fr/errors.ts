import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createErrorStrings({
  formatCount,
  formatNumber,
  isAndroid,
}: StringContext): Strings['errors'] {
  return {
    byCode: {
      invalid_rule: 'Impossible d’enregistrer cette règle. Vérifiez les pas et les minutes.',
      invalid_settings: 'Impossible d’enregistrer ce réglage.',
      invalid_duration: 'Choisissez une durée entre 1 minute et 2 heures.',
      insufficient_balance: 'Votre bocal ne contient pas encore autant de minutes.',
      session_already_active: 'Une session est déjà en cours.',
      app_not_selected: 'Cette app n’est plus protégée.',
      not_authorized: isAndroid
        ? 'Activez d’abord Stridejar dans les paramètres d’accessibilité.'
        : 'Autorisez d’abord l’accès à Temps d’écran.',
      too_many_apps: (count, limit) =>
        `Vous avez choisi ${formatCount(count, 'app', 'apps')}, mais ce téléphone peut en bloquer ${formatNumber(limit)} au plus. Votre liste n’a pas changé.`,
      session_start_failed:
        'Impossible de lancer la session. Vos minutes sont de retour dans votre bocal.',
      session_end_failed: 'Impossible d’arrêter la session, elle est toujours en cours. Réessayez.',
      protection_failed: 'Impossible de bloquer vos apps. Réessayez.',
      reset_failed: 'La réinitialisation a échoué et vos données sont toujours là. Réessayez.',
      confirmation_too_early: 'Plus que quelques secondes.',
      notifications_denied: isAndroid
        ? 'Autorisez les notifications dans les paramètres du téléphone pour recevoir le rappel.'
        : 'Autorisez les notifications dans les réglages du téléphone pour recevoir le rappel.',
      wheelchair_permission_denied: isAndroid
        ? 'Autorisez les poussées en fauteuil roulant dans Santé Connect pour les compter.'
        : 'Autorisez les poussées dans l’app Santé pour les compter.',
      backup_too_large: (sizeMb, limitMb) =>
        `Ce fichier est trop volumineux\u00A0: ${formatNumber(sizeMb)}\u00A0Mo, pour un maximum de ${formatNumber(limitMb)}\u00A0Mo.`,
      backup_truncated: 'Cette sauvegarde est incomplète. Copiez-la ou exportez-la à nouveau.',
      backup_foreign: 'Ce fichier n’est pas une sauvegarde Stridejar.',
      backup_newer:
        'Cette sauvegarde vient d’une version plus récente. Mettez Stridejar à jour et réessayez.',
      backup_inconsistent: 'Cette sauvegarde est endommagée\u00A0: ses chiffres ne concordent pas.',
      database_not_empty: 'Une sauvegarde ne peut être restaurée qu’avant de configurer Stridejar.',
      database_newer:
        'Vos données viennent d’une version plus récente. Mettez Stridejar à jour pour les ouvrir.',
      storage_failed:
        'Enregistrement impossible. Vérifiez l’espace libre du téléphone et réessayez.',
      share_failed: 'Partage impossible. Réessayez.',
      unexpected: 'Un problème est survenu. Réessayez.',
    },
    crash: {
      title: 'Un problème est survenu',
      message: 'Impossible d’afficher cet écran. Vous gardez vos pas et vos minutes.',
    },
    database: {
      unreadable: {
        title: 'Impossible d’ouvrir vos données',
        message:
          'Rien n’a été effacé. Vérifiez l’espace libre du téléphone et réessayez. Sinon, réinitialisez pour repartir de zéro et débloquer vos apps.',
      },
      newer: {
        title: 'Stridejar doit être mis à jour',
        message:
          'Vos données viennent d’une version plus récente. Mettez Stridejar à jour pour les garder, ou réinitialisez pour repartir de zéro et débloquer vos apps.',
      },
      retryFailed: 'Vos données restent impossibles à ouvrir.',
    },
  };
}
