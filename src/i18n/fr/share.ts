import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createShareStrings({
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['share'] {
  return {
    title: 'Partager',
    share: 'Partager',
    noStatsHint: 'Choisissez au moins un chiffre à partager.',
    previewLabel: (widthPx, heightPx) => `Aperçu de la carte, ${widthPx} × ${heightPx} pixels`,
    statsTitle: 'Sur votre carte',
    stats: {
      steps: 'Pas du jour',
      streak: 'Série',
      minutesEarned: 'Minutes gagnées',
      milestone: 'Objectif',
    },
    formatTitle: 'Format',
    formats: { square: 'Carré', story: 'Story' },
    themeTitle: 'Thème',
    themes: { light: 'Clair', dark: 'Sombre', vivid: 'Vif' },
    card: {
      storeInvitation: isAndroid ? 'Stridejar sur Google Play' : 'Stridejar sur l’App Store',
      qrCodeLabel: 'Code QR du lien de téléchargement',
      percent: (percent) => `${formatNumber(percent)}\u00A0%`,
      stepsCaption: () => 'pas dans la journée',
      streakCaption: (dayCount) => selectPlural(dayCount, 'jour de série', 'jours d’affilée'),
      minutesCaption: (minutes) => selectPlural(minutes, 'minute gagnée', 'minutes gagnées'),
      milestoneMetCaption: 'pas\u00A0: objectif atteint',
      milestoneProgressCaption: (milestoneSteps) =>
        `de mon objectif de ${formatNumber(milestoneSteps)} pas`,
    },
  };
}
