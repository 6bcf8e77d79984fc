import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createShareStrings({
  formatCount,
  formatNumber,
  isAndroid,
  selectPlural,
}: StringContext): Strings['share'] {
  return {
    title: 'Compartir',
    share: 'Compartir',
    noStatsHint: 'Elige al menos un dato para compartir.',
    previewLabel: (widthPx, heightPx) =>
      `Vista previa de la tarjeta, ${widthPx} × ${heightPx} píxeles`,
    statsTitle: 'En tu tarjeta',
    stats: {
      steps: 'Pasos de hoy',
      streak: 'Racha',
      minutesEarned: 'Minutos ganados',
      milestone: 'Meta',
    },
    formatTitle: 'Formato',
    formats: { square: 'Cuadrado', story: 'Historia' },
    themeTitle: 'Tema',
    themes: { light: 'Claro', dark: 'Oscuro', vivid: 'Vivo' },
    card: {
      storeInvitation: isAndroid ? 'Stridejar en Google Play' : 'Stridejar en el App Store',
      qrCodeLabel: 'Código QR con el enlace a la tienda',
      percent: (percent) => `${formatNumber(percent)}\u00A0%`,
      stepsCaption: (steps) => selectPlural(steps, 'paso hoy', 'pasos hoy'),
      streakCaption: (dayCount) => selectPlural(dayCount, 'día de racha', 'días de racha'),
      minutesCaption: (minutes) =>
        selectPlural(minutes, 'minuto ganado hoy', 'minutos ganados hoy'),
      milestoneMetCaption: 'pasos: meta cumplida',
      milestoneProgressCaption: (milestoneSteps) =>
        `de mi meta de ${formatCount(milestoneSteps, 'paso', 'pasos')}`,
    },
  };
}
