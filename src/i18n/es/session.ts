import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createSessionStrings({
  formatCount,
  selectPlural,
}: StringContext): Strings['session'] {
  return {
    picker: {
      title: 'Elige una app',
      balance: (minutes) => `Tienes ${formatCount(minutes, 'minuto', 'minutos')} en tu tarro.`,
      recentApps: 'Recientes',
      otherApps: 'Otras apps',
      allApps: 'Apps protegidas',
    },
    review: {
      title: 'Tu sesión',
      changeApp: 'Cambiar',
      duration: 'Duración de la sesión',
      minutesLabel: (minutes) => selectPlural(minutes, 'minuto', 'minutos'),
      decrease: 'Un minuto menos',
      increase: 'Un minuto más',
      balanceBefore: 'Saldo actual',
      balanceAfter: 'Saldo después',
      endTime: 'Hora de fin',
      note: 'Tus otras apps siguen bloqueadas. Si terminas antes, los minutos enteros que sobren vuelven a tu tarro.',
      confirm: 'Confirmar',
    },
    active: {
      title: 'Sesión',
      hide: 'Ocultar',
      // The article depends on the hour ("la 1:00", "las 2:00"), so `time` never follows one.
      endsAt: (time) => `Fin: ${time}`,
      remainingTime: (minutes, seconds) =>
        `Quedan ${formatCount(minutes, 'minuto', 'minutos')} y ${formatCount(seconds, 'segundo', 'segundos')}`,
      unblocked: 'Desbloqueada',
      note: 'Abre la app y disfruta. Se bloqueará al acabar el tiempo, aunque cierres Stridejar.',
      endEarly: 'Terminar antes',
      refund: (minutes) => `Recuperarás ${formatCount(minutes, 'minuto', 'minutos')}.`,
      noRefund: 'Solo se devuelven minutos enteros.',
      notificationOffer: {
        title: 'Mira cuánto queda desde cualquier app',
        message: 'Permite las notificaciones para tener esta cuenta atrás siempre a mano.',
        allow: 'Permitir notificaciones',
      },
    },
  };
}
