import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createShareStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['share'] {
  return {
    title: 'Teilen',
    share: 'Teilen',
    noStatsHint: 'Wähle mindestens einen Wert aus.',
    previewLabel: (widthPx, heightPx) => `Kartenvorschau, ${widthPx} × ${heightPx} Pixel`,
    statsTitle: 'Auf deiner Karte',
    stats: {
      steps: 'Schritte heute',
      streak: 'Serie',
      minutesEarned: 'Verdiente Minuten',
      milestone: 'Tagesziel',
    },
    formatTitle: 'Format',
    formats: { square: 'Quadrat', story: 'Story' },
    themeTitle: 'Design',
    themes: { light: 'Hell', dark: 'Dunkel', vivid: 'Bunt' },
    card: {
      storeInvitation: isAndroid ? 'Stridejar bei Google Play' : 'Stridejar im App Store',
      qrCodeLabel: 'QR-Code mit dem Link zum Store',
      percent: (percent) => `${formatNumber(percent)}\u00A0%`,
      stepsCaption: (steps) => selectPlural(steps, 'Schritt heute', 'Schritte heute'),
      streakCaption: (dayCount) => selectPlural(dayCount, 'Tag in Folge', 'Tage in Folge'),
      minutesCaption: (minutes) =>
        selectPlural(minutes, 'Minute heute verdient', 'Minuten heute verdient'),
      milestoneMetCaption: 'Schritte: Ziel erreicht',
      milestoneProgressCaption: (milestoneSteps) =>
        `meines Ziels von ${formatCount(milestoneSteps, 'Schritt', 'Schritten')}`,
    },
  };
}
