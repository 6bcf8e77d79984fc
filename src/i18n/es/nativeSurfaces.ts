import type { Strings } from '../en';
import type { StringContext } from '../stringContext';

export function createNativeSurfaceStrings({
  formatCount,
  selectPlural,
}: StringContext): Strings['nativeSurfaces'] {
  return {
    widget: {
      stepsLabel: (steps) => selectPlural(steps, 'paso hoy', 'pasos hoy'),
      stepsToMilestone: (steps) =>
        `${selectPlural(steps, 'Falta', 'Faltan')} ${formatCount(steps, 'paso', 'pasos')}`,
      milestoneMet: 'Meta cumplida',
      balanceLabel: 'en tu tarro',
    },
    blockScreen: {
      title: 'Primero camina, luego desliza.',
      balance: (minutes) => `Tienes ${formatCount(minutes, 'minuto', 'minutos')} en tu tarro.`,
      stepsToNextCredit: (steps, minutes) =>
        `Tu tarro está vacío. Da ${formatCount(steps, 'paso', 'pasos')} para ganar ${formatCount(minutes, 'minuto', 'minutos')}.`,
      startSession: 'Empezar una sesión',
      openStridejar: 'Abrir Stridejar',
      close: 'Ahora no',
      openManuallyHint: 'Abre Stridejar para empezar una sesión.',
      notificationTitle: 'Cuando quieras',
      notificationBody: 'Toca para continuar en Stridejar.',
    },
    countdown: {
      title: 'Sesión en curso',
      finishedTitle: 'Sesión terminada',
      channelName: 'Cuenta atrás de la sesión',
    },
    reminder: {
      title: '¿Un paseo para acabar el día?',
      body: (milestoneSteps) =>
        `Mira cómo vas hoy. Cada día con ${formatCount(milestoneSteps, 'paso', 'pasos')} suma a tu racha.`,
      channelName: 'Recordatorio de tarde',
    },
  };
}
