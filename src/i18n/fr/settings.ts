import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createSettingsStrings({
  formatCount,
  formatNumber,
  isAndroid,
}: StringContext): Strings['settings'] {
  return {
    walking: {
      title: 'Marche',
      wheelchairPushes: 'Compter les poussées en fauteuil comme des pas',
      wheelchairPushesHint: 'S’applique dès aujourd’hui.',
      strictMode: 'Mode strict',
      strictModeHint: (seconds) =>
        `Patientez ${formatCount(seconds, 'seconde', 'secondes')} avant de retirer des apps, d’assouplir votre règle, de réinitialiser ou de quitter ce mode.`,
    },
    reminder: {
      title: 'Rappel',
      toggle: 'Rappel du soir',
      hint: (milestoneSteps) =>
        `Aucun rappel si vous atteignez ${formatNumber(milestoneSteps)} pas.`,
      time: 'Heure du rappel',
      deniedTitle: 'Notifications désactivées',
    },
    display: {
      title: 'Affichage',
      appearance: 'Apparence',
      appearances: { system: 'Système', light: 'Claire', dark: 'Sombre' },
      language: 'Langue',
      systemLanguage: 'Automatique',
    },
    permissions: {
      title: 'Autorisations',
      statuses: {
        unknown: 'Vérification…',
        notRequested: 'À configurer',
        granted: 'Oui',
        denied: 'Non',
        permanentlyDenied: 'Non',
        unavailable: 'Indisponible',
      },
      noStepsFound: 'Aucun pas',
      fixHints: {
        install: 'Touchez pour installer ou mettre à jour.',
        request: 'Touchez pour autoriser.',
        openSettings: isAndroid
          ? 'Touchez pour ouvrir les paramètres du téléphone.'
          : 'Touchez pour ouvrir les réglages du téléphone.',
      },
    },
    data: {
      title: 'Vos données',
      exportBackup: 'Exporter une sauvegarde',
      exportBackupHint: 'Pour changer de téléphone.',
      exportHistory: 'Exporter l’historique',
      exportHistoryHint: 'Un fichier CSV pour votre tableur.',
    },
    reset: {
      action: 'Tout réinitialiser',
      title: 'Tout réinitialiser\u00A0?',
      message:
        'Vos minutes, votre historique et vos réglages seront effacés, et toutes vos apps débloquées. C’est définitif.',
      backupHint: 'Exportez d’abord une sauvegarde pour conserver vos données.',
      confirm: 'Tout effacer',
    },
    version: (version) => `Stridejar ${version}`,
    privacy: {
      title: 'Confidentialité',
      headline: 'Vos données restent sur ce téléphone',
      summary: 'Stridejar fonctionne sans compte, sans publicité, sans suivi et sans achats.',
      steps: {
        title: 'Vos pas',
        body: isAndroid
          ? 'Stridejar lit les pas de Santé Connect et du capteur de pas du téléphone, ainsi que les poussées en fauteuil roulant si vous les activez. Il n’écrit aucune donnée de santé et n’utilise jamais votre position.'
          : 'Stridejar lit les pas de l’app Santé et du capteur de mouvement du téléphone, ainsi que les poussées en fauteuil roulant si vous les activez. Il n’écrit aucune donnée de santé et n’utilise jamais votre position.',
      },
      apps: {
        title: 'Vos apps',
        body: isAndroid
          ? 'Stridejar affiche vos apps installées pour vous laisser choisir. Son service d’accessibilité vérifie seulement quelle app est ouverte et ne lit jamais ce que vous voyez ou saisissez.'
          : 'Temps d’écran bloque les apps de votre choix. Stridejar ne voit jamais ce que vous y faites.',
      },
      storage: {
        title: 'Ce qui est enregistré',
        body: 'Vos pas quotidiens, minutes, sessions, apps choisies et réglages sont enregistrés sur ce téléphone. Votre historique est exclu des sauvegardes du téléphone.',
      },
      sharing: {
        title: 'Ce qui quitte votre téléphone',
        body: 'Seulement ce que vous partagez\u00A0: une carte, une sauvegarde ou votre historique. Les fichiers exportés ne sont pas chiffrés, gardez-les en lieu sûr.',
      },
      deletion: {
        title: 'Tout effacer',
        body: '«\u00A0Tout réinitialiser\u00A0», dans Réglages, efface tout ce que Stridejar a enregistré et débloque vos apps. Vos données de santé restent intactes.',
      },
    },
  };
}
