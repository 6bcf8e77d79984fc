import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createCommonStrings({
  formatCount,
  formatNumber,
}: StringContext): Strings['common'] {
  return {
    appName: 'Stridejar',
    tagline: 'Primero camina, luego desliza.',
    back: 'Atrás',
    cancel: 'Cancelar',
    retry: 'Reintentar',
    openSettings: 'Abrir Ajustes',
    unknownApp: 'App',
    stepPosition: (position, count) => `Paso ${formatNumber(position)} de ${formatNumber(count)}`,
    toasts: {
      credit: (duration) => `+${duration}`,
      sessionEnded: 'Sesión terminada.',
      sessionRefunded: (minutes) =>
        `Sesión terminada. ${formatCount(minutes, 'minuto vuelve', 'minutos vuelven')} a tu tarro.`,
    },
    tabs: { today: 'Hoy', apps: 'Apps', progress: 'Progreso', settings: 'Ajustes' },
  };
}
